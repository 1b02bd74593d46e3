import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Fetches again each time the diner comes to this screen. `refresh` must be stable. */
export function useRefreshOnFocus(refresh: () => Promise<void>): void {
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
}
