import { RefusedError } from '@/api/errors';
import { revokeSession } from '@/api/session';
import { secureStorage } from './secureStorage';

const KEY = 'session.ended';

async function queued(): Promise<string[]> {
  return (await secureStorage.getItem(KEY))?.split(' ') ?? [];
}

function keep(tokens: string[]): Promise<void> {
  return tokens.length > 0 ? secureStorage.setItem(KEY, tokens.join(' ')) : secureStorage.removeItem(KEY);
}

/** Keeps a signed-out session's token in the keychain, only until the server has heard of the sign-out. */
export async function queueRevocation(token: string): Promise<void> {
  await keep([...(await queued()), token]);
}

/** Rejects at the first token that does not get through, which stays queued. */
export async function sendRevocations(): Promise<void> {
  for (const token of await queued()) {
    await revokeSession(token).catch((failure: unknown) => {
      if (!(failure instanceof RefusedError && failure.status === 401)) throw failure;
    });
    await keep((await queued()).filter((other) => other !== token));
  }
}
