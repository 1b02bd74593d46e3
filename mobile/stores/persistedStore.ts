import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { phoneStorage } from '@/services/phoneStorage';

/**
 * Whose data a store holds. Signing out clears the member's, and deleting the account clears the
 * diner's too. The device's stays.
 */
export type Owner = 'device' | 'diner' | 'member';

const kept: { owner: Owner; restore: () => Promise<void> | void; clear: () => void }[] = [];

/** A store kept on the phone under its own key, apart from the query cache. List it in `everyStore.ts`. */
export function persistedStore<State extends object>(
  name: string,
  owner: Owner,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: `state.${owner}.${name}`,
      version: 1,
      storage: createJSONStorage(() => phoneStorage),
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
      skipHydration: true,
    }),
  );
  kept.push({ owner, restore: store.persist.rehydrate, clear: () => void store.setState(initial, true) });
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(kept.map(async ({ restore }) => restore()));
}

export async function clearStores(owner: Owner): Promise<void> {
  for (const store of kept) if (store.owner === owner) store.clear();
  await phoneStorage.removeByPrefix(`state.${owner}.`);
}
