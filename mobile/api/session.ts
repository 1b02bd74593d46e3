import { send } from './client';

export async function revokeSession(token: string): Promise<void> {
  await send({ method: 'POST', url: '/auth/signout', token });
}

/** Resolves if the server still knows this phone's session. */
export async function checkSession(): Promise<void> {
  await send({ url: '/me', personal: true });
}
