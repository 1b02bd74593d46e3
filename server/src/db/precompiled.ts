import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres } from './dialect';
import type { Database } from './schema';

const LONGEST_KEPT = 128;

type Item = string | object;

/** Stands for an item, or for one of its fields, while a statement is built. */
class Slot {
  constructor(
    private readonly index: number,
    private readonly field?: string,
  ) {}

  valueIn(items: readonly Item[]): unknown {
    const item = items[this.index];
    return this.field === undefined ? item : (item as Record<string, unknown>)[this.field];
  }
}

function slotsFor(item: Item, index: number): object {
  if (typeof item === 'string') return new Slot(index);
  return Object.fromEntries(Object.keys(item).map((field) => [field, new Slot(index, field)]));
}

/**
 * For the busiest statements, since building one costs more than running it. `build` runs once for each
 * number of items, on stand-ins: it may only pass them, or their fields, to the query. Items that are
 * objects must all have the same fields.
 */
export function precompiled<Items extends Item[], Row>(
  build: (db: Database, ...items: Items) => Compilable<Row>,
): (db: Database, ...items: Items) => CompiledQuery<Row> {
  const kept = { postgres: [] as CompiledQuery<Row>[], sqlite: [] as CompiledQuery<Row>[] };
  return (db, ...items) => {
    if (items.length > LONGEST_KEPT) return build(db, ...items).compile();
    const byLength = isPostgres(db) ? kept.postgres : kept.sqlite;
    const query = (byLength[items.length] ??= build(db, ...(items.map(slotsFor) as Items)).compile());
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? value.valueIn(items) : value,
    );
    return { ...query, parameters };
  };
}
