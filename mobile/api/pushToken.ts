import { send } from './client';

/** Null forgets the token. */
export async function putPushToken(token: string | null): Promise<void> {
  await send({ method: 'PUT', url: '/push-token', body: { token }, personal: true });
}
