import type { Command } from 'commander';
import { openContext, type ServerContext } from '../context';
import { type Environment, readEnvironment } from '../environment';

export function environmentOf(command: Command): Environment {
  const { demo, host, port } = command.optsWithGlobals<{ demo?: boolean; host?: string; port?: string }>();
  const variables = { ...process.env, HOST: host ?? process.env.HOST, PORT: port ?? process.env.PORT };
  return readEnvironment(variables, demo);
}

/** Runs a command's action on the migrated database that the settings and `--demo` choose. */
export async function withContext(
  command: Command,
  action: (context: ServerContext) => Promise<void> | void,
  databasePatienceMs = 0,
): Promise<void> {
  const context = await openContext({ ...environmentOf(command), databasePatienceMs });
  try {
    await action(context);
  } finally {
    await context.db.destroy();
  }
}
