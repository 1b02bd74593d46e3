import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Defer } from './cleanup';
import type { Variables } from './storage';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const MAIN = 'server/src/cli/main.ts';

export interface Outcome {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningServer {
  /** Without a trailing slash. */
  url: string;
  pid: number;
  stop: (signal?: NodeJS.Signals) => Promise<Outcome>;
}

function launch(script: string, args: string[], variables: Variables) {
  const loader = script.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, script, ...args], {
    cwd: ROOT,
    // The developer's own settings, such as DATABASE_URL, must not reach a test.
    env: { PATH: process.env.PATH, TZ: process.env.TZ, ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = once(child, 'close').then((): Outcome => ({ status: child.exitCode, ...output }));
  return { child, output, ended };
}

/** Runs the real command line, on the system's clock. */
export function runCli(args: string[], variables: Variables): Promise<Outcome> {
  return launch(MAIN, args, variables).ended;
}

/** Starts a script that prints the address it listens on. */
export async function spawnListener(
  defer: Defer,
  script: string,
  args: string[],
  variables: Variables,
): Promise<RunningServer> {
  const { child, output, ended } = launch(script, args, variables);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  defer(() => stop('SIGKILL'));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/[\d.]+:\d+/.exec(output.stdout);
      if (address) resolve(address[0]);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start. ${stderr}`)));
  });
  return { url, pid: child.pid!, stop };
}

/** Starts the real `serve` on a free loopback port. In a test, `defer` is `afterTest`. */
export function spawnServer(defer: Defer, variables: Variables, args: string[] = []): Promise<RunningServer> {
  return spawnListener(defer, MAIN, ['serve', '--port', '0', ...args], variables);
}
