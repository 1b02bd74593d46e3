import type {
  Member,
  PasswordReset,
  ProfileChange,
  Session,
  SignIn,
  SignUp,
} from '@restaurant-coupon/core/contract/accounts';
import {
  changeProfile,
  deleteAccount,
  memberResource,
  resetPassword,
  revokeSession,
  signIn,
  signUp,
} from '@/api/account';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/toast';
import { clearStores } from '@/stores/persistedStore';
import { usePersonalWrite } from './usePersonalWrite';
import { type Loadable, updateResource, useResource } from './useResource';
import { beginSession, endSession, useIsMember } from './useSession';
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

/** Never waits for the server: without a signal, the phone still forgets the only copy of the token. */
export async function signOut(): Promise<void> {
  revokeSession().catch(() => undefined);
  await endSession();
  showToast(i18n.t('account.signedOut'));
}

/** The phone forgets nothing until the server has confirmed. */
export function useAccountDeletion(onDeleted: () => void): Write<undefined, void> {
  return useWrite(deleteAccount, async () => {
    onDeleted();
    await Promise.all([endSession(), clearStores('diner')]);
  });
}
