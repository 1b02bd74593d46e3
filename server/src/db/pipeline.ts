import type { PostgresPoolClient } from 'kysely';
import type { PoolClient } from 'pg';
import { UNAWAITED } from './transaction';

const NO_RESULT = { command: 'SELECT', rowCount: 0, rows: [] };

/**
 * A connection that sends `begin` and the statements given to `enqueue` without waiting for their replies.
 * The next statement that is waited for, at the latest the commit, throws the first of their errors.
 */
export function pipelined(client: PoolClient): PostgresPoolClient {
  const { stream } = client.connection;
  const unanswered: Promise<unknown>[] = [];

  async function query(text: string, values: unknown[]): Promise<unknown> {
    // What is sent in one turn leaves in one packet.
    stream.cork();
    process.nextTick(() => stream.uncork());
    const reply = client.query(text, values);
    if (text !== 'begin' && !text.startsWith(UNAWAITED)) {
      return (await Promise.all([...unanswered.splice(0), reply])).at(-1);
    }
    reply.catch(() => undefined);
    unanswered.push(reply);
    return NO_RESULT;
  }

  return { query: query as PostgresPoolClient['query'], release: (discard) => client.release(discard) };
}
