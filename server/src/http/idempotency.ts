import { HEADERS } from '@restaurant-coupon/core/contract/http';
import { DAY } from '@restaurant-coupon/core/time/japanTime';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { precompiled } from '../db/precompiled';
import type { Schema, Trx } from '../db/schema';
import { enqueue, lock, transaction } from '../db/transaction';
import { digest } from '../digest';
import { invalidInput, Refusal } from './refusal';
import { seal, unseal } from './seal';

const MAX_KEY_LENGTH = 255;

const selectResult = precompiled((db, key: string) =>
  db.selectFrom('idempotentResults').select('sealed').where('key', '=', key),
);
const insertResult = precompiled((db, result: Schema['idempotentResults']) =>
  db.insertInto('idempotentResults').values(result),
);

function keyReused(): Refusal {
  return new Refusal(409, 'idempotency_key_reused', {
    ja: 'この操作はすでに別の内容で受け付けています',
    en: 'This request was already received with different details',
  });
}

/**
 * Runs `write` in a transaction. For a day, a request that repeats an `Idempotency-Key` on the same
 * route, from the same `caller`, gets the first result and writes nothing. A write that throws is
 * rolled back and not remembered.
 *
 * The result must survive JSON. It may hold a token or personal details: it is stored encrypted
 * under the key and the request, neither of which is kept.
 */
export async function idempotent<T>(
  { db, clock }: ServerContext,
  request: FastifyRequest,
  caller: string,
  write: (trx: Trx) => Promise<T>,
): Promise<T> {
  const given = request.headers[HEADERS.idempotencyKey];
  if (!given) return transaction(db, write);
  if (given.length > MAX_KEY_LENGTH) throw invalidInput({ [HEADERS.idempotencyKey]: 'invalid' });

  const key = digest(JSON.stringify([caller, request.method, request.routeOptions.url, given]));
  const secret = JSON.stringify([given, request.params, request.body]);
  return transaction(db, async (trx) => {
    await lock(trx, key);
    const [first] = (await trx.executeQuery(selectResult(trx, key))).rows;
    if (first) {
      const json = unseal(first.sealed, secret);
      if (json === undefined) throw keyReused();
      return (JSON.parse(json) as { result: T }).result;
    }
    const result = await write(trx);
    const sealed = seal(JSON.stringify({ result }), secret);
    await enqueue(
      trx,
      insertResult(trx, { key, caller: digest(caller), sealed, expiresAt: clock.now() + DAY }),
    );
    return result;
  });
}

/** Erases what `idempotent` remembers for these callers. */
export async function forgetResults(trx: Trx, ...callers: [string, ...string[]]): Promise<void> {
  await enqueue(trx, trx.deleteFrom('idempotentResults').where('caller', 'in', callers.map(digest)));
}
