import type { Trx } from '../db/schema';
import { type Account, holdAccount } from './members';
import { signInRequired } from './refusals';

/** Who makes a request that guests may make too. */
export interface Caller {
  account: Account | undefined;
  deviceId: string | undefined;
  /** Who keeps what the request gains: the member's id, or else the device's. */
  holder: string;
}

/** Every id that the caller's prizes and draws may be under, the member's first. */
export function holdersOf({ holder, deviceId }: Caller): string[] {
  return [...new Set([holder, deviceId ?? holder])];
}

/** Keeps a write from landing on an account that is being deleted. */
export async function holdCaller(trx: Trx, { account }: Caller): Promise<void> {
  if (account && !(await holdAccount(trx, account.id))) throw signInRequired();
}
