import type { ServerContext } from '../context';
import { enqueue, transaction } from '../db/transaction';
import { type Caller, holdCaller } from './caller';

/** One token for each device. Null forgets it. */
export async function savePushToken(
  { db, clock }: ServerContext,
  caller: Caller,
  token: string | null,
): Promise<void> {
  const holder = caller.deviceId ?? caller.holder;
  if (token === null) {
    await db.deleteFrom('pushTokens').where('holder', '=', holder).execute();
    return;
  }
  const saved = { memberId: caller.account?.id ?? null, token, updatedAt: clock.now() };
  await transaction(db, async (trx) => {
    await holdCaller(trx, caller);
    await enqueue(
      trx,
      trx
        .insertInto('pushTokens')
        .values({ holder, ...saved })
        .onConflict((conflict) => conflict.column('holder').doUpdateSet(saved)),
    );
  });
}
