import { pruneMemberData } from './accounts/prune';
import type { ServerContext } from './context';

/** Deletes what has expired. Nothing depends on when it runs. */
export async function prune(context: ServerContext): Promise<void> {
  for (const table of ['idempotentResults', 'lockouts', 'requestCounts'] as const) {
    await context.db.deleteFrom(table).where('expiresAt', '<=', context.clock.now()).execute();
  }
  await pruneMemberData(context);
}
