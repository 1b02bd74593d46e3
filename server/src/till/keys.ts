import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../accounts/authenticate';
import { randomToken } from '../accounts/secrets';
import type { ServerContext } from '../context';
import { batched } from '../db/batched';
import { precompiled } from '../db/precompiled';
import { digest } from '../digest';
import { badTillKey } from './refusals';

export const TILL_SECURITY = [{ tillKey: [] }];

/** The store's earlier keys go on working. Only a hash is stored, so the key cannot be shown again. */
export async function createTillKey({ db, catalog, clock }: ServerContext, storeId: string): Promise<string> {
  if (!catalog.stores.has(storeId)) throw new Error(`No published store has the id "${storeId}".`);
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

const selectKeys = precompiled((db, ...hashes: string[]) =>
  db.selectFrom('tillKeys').select(['keyHash', 'storeId']).where('keyHash', 'in', hashes),
);

/** Gives the id of the store whose key a request bears. Nothing is cached, so a revocation is immediate. */
export function tillAuthenticator({ db }: ServerContext): (request: FastifyRequest) => Promise<string> {
  const storeOfKey = batched(async (hashes: string[]) => {
    const { rows: keys } = await db.executeQuery(selectKeys(db, ...new Set(hashes)));
    const stores = new Map(keys.map(({ keyHash, storeId }) => [keyHash, storeId]));
    return hashes.map((hash) => stores.get(hash));
  });
  return async (request) => {
    const storeId = await storeOfKey(digest(bearerToken(request)));
    if (storeId === undefined) throw badTillKey();
    return storeId;
  };
}
