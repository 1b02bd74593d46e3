import {
  type Member,
  memberSchema,
  type PasswordReset,
  type ProfileChange,
  type Session,
  sessionSchema,
  type SignIn,
  type SignUp,
} from '@restaurant-coupon/core/contract/accounts';
import { request, send } from './client';
import type { Resource } from './resource';

export const memberResource: Resource<Member> = { name: 'me', schema: () => memberSchema, personal: true };

/** A request that the server answers with a new session. */
type Entry<Input> = (input: Input, idempotencyKey: string) => Promise<Session>;

// The device id goes along, so that a guest's prizes join the account.
function entryAt<Input>(url: string): Entry<Input> {
  return (body, idempotencyKey) =>
    request({ method: 'POST', url, body, idempotencyKey, personal: true }, sessionSchema);
}

export const signUp = entryAt<SignUp>('/auth/signup');
export const signIn = entryAt<SignIn>('/auth/signin');
export const resetPassword = entryAt<PasswordReset>('/auth/reset');

export function changeProfile(body: ProfileChange): Promise<Member> {
  return request({ method: 'PATCH', url: '/me', body, personal: true }, memberSchema);
}

export async function deleteAccount(): Promise<void> {
  await send({ method: 'DELETE', url: '/me', personal: true });
}
