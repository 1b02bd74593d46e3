const openHandlers = new Set<(newsId: string) => void>();

/** The PushService of app tests: a fake token, and an "open" event on demand. */
export const push = {
  register: async () => 'local-push-token',
  onReceive: () => () => undefined,
  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
  isAllowed: jest.fn(async () => false),
  askPermission: jest.fn(async () => true),
  raise: jest.fn(async () => undefined),
  checkInBackground: jest.fn(async () => undefined),
};

export function fireOpen(newsId: string) {
  for (const handler of openHandlers) handler(newsId);
}
