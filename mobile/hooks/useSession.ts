import { router } from 'expo-router';
import { useEffect } from 'react';
import { dropPersonalResources } from '@/services/queryCache';
import { secureStorage } from '@/services/secureStorage';
import { useDisplayStore } from '@/stores/displayStore';
import { clearStores } from '@/stores/persistedStore';
import { useSessionStore } from '@/stores/sessionStore';

const TOKEN_KEY = 'session.token';

export function useIsMember(): boolean {
  return useSessionStore(({ token }) => token !== null);
}

export async function restoreSession(isFirstLaunch: boolean): Promise<void> {
  // The keychain can outlive a reinstall, and with it the previous owner's token.
  if (isFirstLaunch) await secureStorage.removeItem(TOKEN_KEY);
  useSessionStore.setState({ token: await secureStorage.getItem(TOKEN_KEY), refused: false });
}

export async function beginSession(token: string): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, token);
  useSessionStore.setState({ token, refused: false });
  await dropPersonalResources();
}

/** Leaves nothing of the member on the phone. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null, refused: false });
  await secureStorage.removeItem(TOKEN_KEY);
  await Promise.all([dropPersonalResources(), clearStores('member')]);
}

/** After a 401, signs out and opens sign-in over the current screen, once no clerk is looking at it. */
export function useSignInWhenRefused(): void {
  const refused = useSessionStore((session) => session.refused);
  const clerkIsLooking = useDisplayStore(({ openCount }) => openCount > 0);
  useEffect(() => {
    if (refused && !clerkIsLooking) void endSession().then(() => router.navigate('/sign-in'));
  }, [refused, clerkIsLooking]);
}
