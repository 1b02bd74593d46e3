import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { everyView, listeningServer } from '../../../testing/chainInUse';
import { signUpForm, succeed } from '../../../testing/client';
import { afterTest, testContext } from '../../../testing/harness';
import { tempFolder } from '../../../testing/storage';
import { restore } from '../backup';

const RELEASES = join(import.meta.dirname, '../../../testing/releases');
const versions = readdirSync(RELEASES).flatMap((name) => /^(.+)\.sql$/.exec(name)?.[1] ?? []);

describe.each(versions)('a database written by %s', (version) => {
  const { now, views, ...credentials } = JSON.parse(readFileSync(join(RELEASES, `${version}.json`), 'utf8'));

  function writeDatabase(path: string) {
    new Sqlite(path).exec(readFileSync(join(RELEASES, `${version}.sql`), 'utf8')).close();
  }

  async function expectWhole(variables) {
    const { url } = await listeningServer({ variables, now });
    expect(await everyView(url, credentials)).toMatchObject(views);
    const { member } = await succeed(url, 'POST /auth/signin', { body: signUpForm('giver') });
    const body = { memberId: member.id, storeId: 'S1', billYen: 0, visitedAt: now, receiptId: 'later' };
    const card = await succeed(url, 'POST /till/visits', { token: credentials.tillKey, body });
    expect(card.total).toBe(views.members[0]['/stamps'].total + 1);
    const [{ imageUrl }] = views.guest['/wallpapers'];
    expect(await (await fetch(url + imageUrl)).text()).toContain('WEBP');
  }

  test('opens whole', async () => {
    const DATA_DIR = tempFolder(afterTest);
    writeDatabase(join(DATA_DIR, 'restaurant-coupon.sqlite'));
    await expectWhole({ DATA_DIR });
  });

  test('is restored whole', async () => {
    const backup = join(tempFolder(afterTest), 'backup.sqlite');
    writeDatabase(backup);
    const { db, variables } = await testContext();
    await restore(db, backup);
    await expectWhole(variables);
  });
});
