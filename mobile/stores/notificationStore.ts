import { persistedStore } from './persistedStore';

interface NotificationState {
  enabled: boolean;
  /** The diner has said no to the system's question, so it is not put again. */
  denied: boolean;
  /** News that needs no notification any more. Null until the first list after turning them on. */
  knownIds: string[] | null;
  /** Notifications were turned off, and the server still has this phone's token. */
  tokenToWithdraw: boolean;
}

export const useNotificationStore = persistedStore<NotificationState>('notifications', 'device', {
  enabled: false,
  denied: false,
  knownIds: null,
  tokenToWithdraw: false,
});
