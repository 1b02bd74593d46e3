import type {
  Member,
  PasswordReset,
  ProfileChange,
  Session,
  SignIn,
  SignUp,
} from '@restaurant-coupon/core/contract/accounts';
import { changeProfile, deleteAccount, memberResource, resetPassword, signIn, signUp } from '@/api/account';
import { checkSession } from '@/api/session';
import { i18n } from '@/locales/i18n';
import { queueRevocation, sendRevocations } from '@/services/revocations';
import { showToast } from '@/services/toast';
import { useDeletionStore } from '@/stores/deletionStore';
import { useSessionStore } from '@/stores/sessionStore';
import { usePersonalWrite } from './usePersonalWrite';
import { type Loadable, updateResource, useResource } from './useResource';
import { beginSession, endSession, forgetDeletedAccount, useIsMember } from './useSession';
import { useWrite, type Write } from './useWrite';

export function useMember(): Loadable<Member> {
  return useResource(memberResource, { enabled: useIsMember() });
}

/** The member is kept from this reply, so the member code works even if the signal is lost at once. */
async function enter({ token, member }: Session): Promise<void> {
  await beginSession(token);
  await updateResource(memberResource, () => member);
  showToast(i18n.t('account.welcome', { nickname: member.nickname }));
}

export function useSignUp(): Write<SignUp, Session> {
  return useWrite(signUp, enter);
}

export function useSignIn(): Write<SignIn, Session> {
  return useWrite(signIn, enter);
}

export function usePasswordReset(): Write<PasswordReset, Session> {
  return useWrite(resetPassword, enter);
}

export function useProfileChange(): Write<ProfileChange, Member> {
  return usePersonalWrite(changeProfile, async (member) => {
    await updateResource(memberResource, () => member);
    showToast(i18n.t('account.saved'));
  });
}

/** Never waits for the server, which is told when there is a signal. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token !== null) await queueRevocation(token);
  await endSession();
  showToast(i18n.t('account.signedOut'));
  await sendRevocations().catch(() => undefined);
}

async function requestDeletion(): Promise<void> {
  // A session that had ended already must not pass for a deleted account.
  await checkSession();
  useDeletionStore.setState({ unanswered: true });
  await deleteAccount();
}

/** The phone forgets nothing until the server has confirmed. */
export function useAccountDeletion(): Write<undefined, void> {
  return useWrite(requestDeletion, forgetDeletedAccount);
}
