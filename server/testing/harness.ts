import { onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import type { Documents, Kind } from '../src/catalog/documents';
import { publish } from '../src/catalog/publish';
import { settingDocuments, type Settings } from '../src/catalog/settings';
import { openContext } from '../src/context';
import { readEnvironment } from '../src/environment';
import type { Defer } from './cleanup';
import { emptyStorage, type Variables } from './storage';

export type Fixtures = { [K in Exclude<Kind, 'settings'>]?: Documents[K][] } & {
  settings?: Partial<Settings>;
};

export interface TestOptions extends Fixtures {
  /** Where the clock starts, as ISO 8601. */
  now?: string;
  /** Settings. Another server's `variables` give a second server on the same database. */
  variables?: Variables;
  /** By default everything is closed and removed when the test ends. */
  defer?: Defer;
}

export const afterTest: Defer = (undo) => onTestFinished(async () => void (await undo()));

function testClock(start: string) {
  let now = Date.parse(start);
  return {
    now: () => now,
    set: (to: string | number) => void (now = typeof to === 'string' ? Date.parse(to) : to),
    advance: (ms: number) => void (now += ms),
  };
}

/** A `ServerContext` on a migrated database of its own, with a clock that moves only when told to. */
export async function testContext(options: TestOptions = {}) {
  const {
    now = '2027-03-01T12:00:00+09:00',
    variables: given = {},
    defer = afterTest,
    ...fixtures
  } = options;
  const variables = { ...(given.DATA_DIR ? {} : await emptyStorage(defer)), ...given };
  const clock = testClock(now);
  const context = await openContext(readEnvironment(variables), clock);
  defer(() => context.db.destroy());

  async function publishFixtures({ settings, ...lists }: Fixtures) {
    for (const [kind, documents] of Object.entries(lists)) await publish(context, kind as Kind, documents);
    if (settings) await publish(context, 'settings', settingDocuments(settings));
  }
  await publishFixtures(fixtures);
  return { ...context, clock, variables, publish: publishFixtures };
}

/** The same with the whole app, for `app.inject`. */
export async function testServer(options: TestOptions = {}) {
  const context = await testContext(options);
  const app = await buildApp(context);
  (options.defer ?? afterTest)(() => app.close());
  return { ...context, app };
}
export type TestServer = Awaited<ReturnType<typeof testServer>>;
