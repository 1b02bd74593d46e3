import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_BATCH = 200;

interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Gathers the calls that arrive while `run` is busy in all its `lanes`, and hands them to it together. A lone call is not
 * kept waiting, and under load many share one trip to the database and one flush to disk.
 *
 * `run` gives an output for each input, in order. If it throws, every call of that batch fails.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<Output[]>,
  lanes = 1,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let running = 0;
  let gathering = false;

  async function runNext(): Promise<void> {
    if (gathering || running === lanes || queue.length === 0) return;
    gathering = true;
    // SQLite never yields to the event loop, so requests already on their sockets need this turn.
    await nextTurn();
    gathering = false;
    const batch = queue.splice(0, MAX_BATCH);
    running++;
    try {
      const outputs = await run(batch.map(({ input }) => input));
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    running--;
    void runNext();
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      void runNext();
    });
}
