import type { NewsHandler, PushService } from './pushService';

const isSupported = 'Notification' in window;
const openHandlers = new Set<NewsHandler>();

/** A browser has no token and no background task: it notifies only while the page is open. */
export const push: PushService = {
  register: () => Promise.resolve(null),
  onReceive: () => () => undefined,
  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
  isAllowed: () => Promise.resolve(isSupported && Notification.permission === 'granted'),
  askPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  raise({ id, title, body }) {
    new Notification(title, { body, tag: id }).addEventListener('click', () => {
      window.focus();
      for (const handler of openHandlers) handler(id);
    });
    return Promise.resolve();
  },
  checkInBackground: () => Promise.resolve(),
};
