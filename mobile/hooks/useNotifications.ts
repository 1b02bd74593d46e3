export function useNotifications(): void {
  // Opens the news item behind a notification.
}
