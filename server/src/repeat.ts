import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `job` now and after each pause until `signal` aborts. Of a run of failures, the first is reported. */
export async function repeat(
  job: () => Promise<unknown>,
  pauseMs: number,
  signal: AbortSignal,
  report: (error: unknown) => void,
): Promise<void> {
  let failing = false;
  while (!signal.aborted) {
    try {
      await job();
      failing = false;
    } catch (error) {
      if (!failing) report(error);
      failing = true;
    }
    await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
  }
}
