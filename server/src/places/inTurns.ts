import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_TURN = 2_000;

/** Works through a long list while the server goes on answering other requests. */
export async function inTurns<T>(items: readonly T[], action: (item: T) => void): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_TURN) {
    for (const item of items.slice(start, start + ITEMS_PER_TURN)) action(item);
    await setImmediate();
  }
}
