import { router } from 'expo-router';
import { useEffect } from 'react';
import { checkSession } from '@/api/session';
import { drafts } from '@/services/drafts';
import { dropPersonalResources } from '@/services/queryCache';
import { sendRevocations } from '@/services/revocations';
import { secureStorage } from '@/services/secureStorage';
import { useDeletionStore } from '@/stores/deletionStore';
import { useDisplayStore } from '@/stores/displayStore';
import { clearStores } from '@/stores/persistedStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useLastSync } from './useOffline';

const TOKEN_KEY = 'session.token';

export function useIsMember(): boolean {
  return useSessionStore(({ token }) => token !== null);
}

export function useWasDeleted(): boolean {
  return useSessionStore(({ deleted }) => deleted);
}

export async function restoreSession(isFirstLaunch: boolean): Promise<void> {
  // The keychain can outlive a reinstall, and with it the previous owner's token.
  if (isFirstLaunch) await secureStorage.removeItem(TOKEN_KEY);
  useSessionStore.setState({ token: await secureStorage.getItem(TOKEN_KEY), refused: false, deleted: false });
}

export async function beginSession(token: string): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, token);
  useSessionStore.setState({ token, refused: false, deleted: false });
  await dropPersonalResources();
}

/** Leaves nothing of the member on the phone. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null, refused: false });
  drafts.clear();
  await secureStorage.removeItem(TOKEN_KEY);
  await Promise.all([dropPersonalResources(), clearStores('member')]);
}

/** Leaves nothing of the diner either. */
export async function forgetDeletedAccount(): Promise<void> {
  useSessionStore.setState({ deleted: true });
  await Promise.all([endSession(), clearStores('diner')]);
}

async function leaveRefusedSession(): Promise<void> {
  const deleted = useDeletionStore.getState().unanswered;
  await (deleted ? forgetDeletedAccount() : endSession());
  router.navigate(deleted ? '/delete-account' : '/sign-in');
}

/** After a 401, signs out and opens sign-in over the current screen, once no clerk is looking at it. */
export function useSignInWhenRefused(): void {
  const refused = useSessionStore((session) => session.refused);
  const clerkIsLooking = useDisplayStore(({ openCount }) => openCount > 0);
  useEffect(() => {
    if (refused && !clerkIsLooking) void leaveRefusedSession();
  }, [refused, clerkIsLooking]);
}

async function followUp(): Promise<void> {
  await sendRevocations();
  if (!useDeletionStore.getState().unanswered) return;
  await checkSession();
  useDeletionStore.setState({ unanswered: false });
}

/** Each time the server is reached, settles any sign-out or deletion that it never answered. */
export function useSessionFollowUp(): void {
  const lastSync = useLastSync();
  useEffect(() => void followUp().catch(() => undefined), [lastSync]);
}
