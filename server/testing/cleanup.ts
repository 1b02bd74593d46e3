/** Takes what must be undone later. */
export type Defer = (undo: () => unknown) => void;

/** Runs `work`, then undoes what it deferred, last first. */
export async function withCleanup<T>(work: (defer: Defer) => Promise<T>): Promise<T> {
  const undos: (() => unknown)[] = [];
  try {
    return await work((undo) => undos.unshift(undo));
  } finally {
    for (const undo of undos) await undo();
  }
}
