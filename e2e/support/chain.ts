import { type ChildProcess, execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const PROGRAM = join(import.meta.dirname, '../../dist/cli.js');
const SETTABLE_CLOCK = new URL('settableClock.mjs', import.meta.url).href;
/** A running server notices an import within this long. */
const NOTICE_TIME = 2000;

/** A chain's real server, the built program, on a database of its own. */
export class Chain {
  url = '';
  private server?: ChildProcess;
  private readonly folder = mkdtempSync(join(tmpdir(), 'chain-'));
  private readonly env = {
    ...process.env,
    DATA_DIR: this.folder,
    DATABASE_URL: undefined,
    RATE_LIMIT_FACTOR: '100',
  };

  constructor(private readonly flags: string[] = []) {}

  async start() {
    const server = fork(PROGRAM, ['serve', '--port', '0', ...this.flags], {
      env: this.env,
      execArgv: ['--import', SETTABLE_CLOCK],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    this.server = server;
    this.url = await new Promise((resolve, reject) => {
      createInterface(server.stdout!).on('line', (line) => {
        const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
        if (address) resolve(address[0]);
      });
      server.once('exit', () => reject(new Error('The server stopped before it was ready')));
    });
  }

  /** Runs a staff command and returns what it printed. */
  async run(...args: string[]) {
    const { stdout } = await promisify(execFile)(process.execPath, [PROGRAM, ...args, ...this.flags], {
      env: this.env,
    });
    return stdout.trim();
  }

  /** Imports rows or files, kind by kind in the order given, and waits until the server has them. */
  async publish(content: Record<string, object[] | string>, ...flags: string[]) {
    for (const [kind, rows] of Object.entries(content)) {
      const file = typeof rows === 'string' ? rows : join(this.folder, `${kind}.json`);
      if (typeof rows !== 'string') writeFileSync(file, JSON.stringify(rows));
      await this.run('import', kind, file, ...flags);
    }
    await new Promise((resolve) => setTimeout(resolve, NOTICE_TIME));
  }

  /** Moves the server's clock. The app follows it with its next request. */
  async setTime(instant: string) {
    this.server!.send({ now: Date.parse(instant) });
    await once(this.server!, 'message');
  }

  async stop() {
    if (this.server?.kill('SIGKILL')) await once(this.server, 'exit');
    rmSync(this.folder, { recursive: true, force: true });
  }
}
