import type { ServerContext } from '../context';

export function requireStore({ catalog }: ServerContext, storeId: string): void {
  if (!catalog.stores.has(storeId)) throw new Error(`No published store has the id "${storeId}".`);
}
