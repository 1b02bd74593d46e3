import { setImmediate } from 'node:timers/promises';

/** Works through a long list while the server goes on answering other requests. */
export async function inTurns<T>(
  items: readonly T[],
  action: (item: T) => void,
  perTurn = 2_000,
): Promise<void> {
  for (let start = 0; start < items.length; start += perTurn) {
    for (const item of items.slice(start, start + perTurn)) action(item);
    await setImmediate();
  }
}
