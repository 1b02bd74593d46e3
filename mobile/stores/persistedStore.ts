import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { phoneStorage } from '@/services/phoneStorage';

/**
 * Whose data a store holds. Signing out clears the member's, and deleting the account clears the
 * diner's too. The device's stays.
 */
export type Owner = 'device' | 'diner' | 'member';

const kept: { owner: Owner; restore: () => Promise<void> | void; clear: () => void }[] = [];
let restored = false;

/** A store kept on the phone under its own key, apart from the query cache. */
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
      skipHydration: !restored,
    }),
  );
  kept.push({ owner, restore: store.persist.rehydrate, clear: () => void store.setState(initial, true) });
  return store;
}

export async function restoreStores(): Promise<void> {
  restored = true;
  await Promise.all(kept.map(async ({ restore }) => restore()));
}

export async function clearStores(owner: Owner): Promise<void> {
  for (const store of kept) if (store.owner === owner) store.clear();
  // A store whose screen has not loaded yet is not in the list.
  await phoneStorage.removeByPrefix(`state.${owner}.`);
}
