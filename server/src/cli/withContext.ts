import type { Command } from 'commander';
import { openContext, type ServerContext } from '../context';
import { readEnvironment } from '../environment';

/** Runs a command's action on the migrated database that the settings and `--demo` choose. */
export async function withContext(
  command: Command,
  action: (context: ServerContext) => Promise<void> | void,
  databasePatienceMs = 0,
): Promise<void> {
  const { demo, host, port } = command.optsWithGlobals<{ demo?: boolean; host?: string; port?: string }>();
  const variables = { ...process.env, HOST: host ?? process.env.HOST, PORT: port ?? process.env.PORT };
  const context = await openContext({ ...readEnvironment(variables, demo), databasePatienceMs });
  try {
    await action(context);
  } finally {
    await context.db.destroy();
  }
}
