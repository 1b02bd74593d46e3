import type { FastifyRequest } from 'fastify';
import { randomToken } from '../accounts/secrets';
import type { ServerContext } from '../context';
import { lookup } from '../db/lookup';
import { digest } from '../digest';
import { bearerToken } from '../http/guard';
import { badTillKey } from './refusals';

export const TILL_SECURITY = [{ tillKey: [] }];

/** The store's earlier keys go on working. Only a hash is stored, so the key cannot be shown again. */
export async function createTillKey({ db, clock }: ServerContext, storeId: string): Promise<string> {
  const key = `till_${randomToken()}`;
  await db
    .insertInto('tillKeys')
    .values({ keyHash: digest(key), storeId, createdAt: clock.now() })
    .execute();
  return key;
}

/** Returns how many keys the store had. */
export async function revokeTillKeys({ db }: ServerContext, storeId: string): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('tillKeys')
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

const findKey = lookup('keyHash', (db, ...hashes) =>
  db.selectFrom('tillKeys').select(['keyHash', 'storeId']).where('keyHash', 'in', hashes),
);

/** The id of the store whose key a request bears. */
export async function requireTill({ db }: ServerContext, request: FastifyRequest): Promise<string> {
  const key = await findKey(db, digest(bearerToken(request)));
  if (!key) throw badTillKey();
  return key.storeId;
}
