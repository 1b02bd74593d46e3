import type { common as japanese } from '../ja/common';
import type { Translation } from '../translation';

export const common: Translation<typeof japanese> = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  offline: 'Offline — information may be out of date',
  lastSync: 'Last updated {{time}}',
  unreachable: 'Could not connect. Check your signal and try again.',
  neverSyncedTitle: 'No connection',
  neverSyncedBody: 'This needs a connection the first time. Find a signal and try again.',
  storageFailed: 'Could not save on this phone. Check its free space.',
  crashTitle: 'Something went wrong',
  crashBody: 'Your bookmarks and stamps are safe. Please try again.',
  notFoundTitle: 'Page not found',
  toCoupons: 'See coupons',
  noServerTitle: 'No server is set',
  noServerBody: 'Set EXPO_PUBLIC_API_URL to the server’s address and build the app again.',
  chooseDate: 'Choose a date',
  done: 'Done',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
};
