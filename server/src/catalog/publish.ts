import type { ServerContext } from '../context';
import { lock, transaction } from '../db/transaction';
import { byId, DOCUMENT_SCHEMAS, documentId, type Documents, type Kind, readDocuments } from './documents';
import { announceChange } from './versions';

export interface PublishOptions {
  /** Also withdraws what is published and not given. */
  replace?: boolean;
  dryRun?: boolean;
}

/** Ids. */
export interface Changes {
  added: string[];
  changed: string[];
  withdrawn: string[];
}

function validated<K extends Kind>(kind: K, documents: readonly Documents[K][]): Map<string, Documents[K]> {
  const valid = new Map<string, Documents[K]>();
  for (const document of documents) {
    const id = documentId(document);
    const { data, error } = DOCUMENT_SCHEMAS[kind].safeParse(document);
    if (error) {
      const causes = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      throw new Error(`"${id}" cannot be published among ${kind}. ${causes.join('; ')}`);
    }
    if (valid.has(id)) throw new Error(`"${id}" is given twice among ${kind}.`);
    valid.set(id, data);
  }
  return valid;
}

function compare<T>(before: Map<string, T>, after: Map<string, T>): Changes {
  const differs = (id: string): boolean =>
    before.get(id) !== after.get(id) && JSON.stringify(before.get(id)) !== JSON.stringify(after.get(id));
  return {
    added: [...after.keys()].filter((id) => !before.has(id)),
    changed: [...after.keys()].filter((id) => before.has(id) && differs(id)),
    withdrawn: [...before.keys()].filter((id) => !after.has(id)),
  };
}

/**
 * Adds and updates documents by id, all or none. When they are the whole of their kind, their order
 * becomes its order. Otherwise updated ones keep their places and new ones go last.
 */
export async function publish<K extends Kind>(
  { db, catalog }: ServerContext,
  kind: K,
  documents: readonly Documents[K][],
  { replace = false, dryRun = false }: PublishOptions = {},
): Promise<Changes> {
  const given = validated(kind, documents);
  const changes = await transaction(db, async (trx) => {
    await lock(trx, `publish:${kind}`);
    const before = byId(await readDocuments(trx, kind));
    const order = [...before.keys()];
    const after = replace || order.every((id) => given.has(id)) ? given : new Map([...before, ...given]);
    const found = compare(before, after);
    const moved = [...after.keys()].some((id, index) => id !== order[index]);
    if (dryRun || !(moved || found.changed.length > 0 || found.withdrawn.length > 0)) return found;

    await trx
      .insertInto('documents')
      .values({ kind, json: JSON.stringify([...after.values()]) })
      .onConflict((conflict) =>
        conflict.column('kind').doUpdateSet((row) => ({ json: row.ref('excluded.json') })),
      )
      .execute();
    await announceChange(trx, kind);
    return found;
  });
  await catalog.refresh();
  return changes;
}
