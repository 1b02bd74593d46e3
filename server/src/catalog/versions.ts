import type { Database, Trx } from '../db/schema';
import type { Kind } from './documents';

export type Topic = Kind | 'places';

/** Makes every process's catalogue tell the topic's subscribers, once `trx` commits. */
export async function announceChange(trx: Trx, topic: Topic): Promise<void> {
  await trx
    .insertInto('versions')
    .values({ topic, version: 1 })
    .onConflict((conflict) =>
      conflict.column('topic').doUpdateSet((row) => ({ version: row('versions.version', '+', 1) })),
    )
    .execute();
}

export async function readVersions(db: Database): Promise<{ topic: Topic; version: number }[]> {
  return db.selectFrom('versions').selectAll().$narrowType<{ topic: Topic }>().execute();
}
