import { describe, expect, it } from 'vitest';
import { testContext } from '../../../testing/harness';
import { importPlaces } from '../importPlaces';
import { readPlaces } from '../storedPlaces';
import { aPlace, OPEN_DATA } from './fixtures';

const NO_CHANGES = { added: [], changed: [], withdrawn: [] };
const shibuya = aPlace();
const umeda = aPlace({ name: '梅田', prefecture: '大阪府', lat: 34.703, lng: 135.498 });

describe('importPlaces', () => {
  it('keeps every row, namesakes too, and changes nothing the second time', async () => {
    const context = await testContext();
    await importPlaces(context, OPEN_DATA);
    const stored = await readPlaces(context.db);
    expect(stored).toHaveLength(OPEN_DATA.length);
    expect(stored).toEqual(expect.arrayContaining(OPEN_DATA));
    expect(await importPlaces(context, OPEN_DATA, { replace: true })).toEqual(NO_CHANGES);
  });

  it('updates a place that moved, and withdraws others only on replace', async () => {
    const context = await testContext();
    await importPlaces(context, [shibuya, umeda]);
    const moved = { ...shibuya, lat: 35.66 };
    expect(await importPlaces(context, [moved])).toEqual({
      ...NO_CHANGES,
      changed: ['東京都 渋谷 (station)'],
    });
    expect(await readPlaces(context.db)).toHaveLength(2);
    expect(await importPlaces(context, [moved], { replace: true })).toEqual({
      ...NO_CHANGES,
      withdrawn: ['大阪府 梅田 (station)'],
    });
    expect(await readPlaces(context.db)).toEqual([moved]);
  });

  it('withdraws every place when replaced by none', async () => {
    const context = await testContext();
    await importPlaces(context, [shibuya, umeda]);
    await importPlaces(context, [], { replace: true });
    expect(await readPlaces(context.db)).toEqual([]);
  });

  it('writes nothing on a dry run, or when a row is bad', async () => {
    const context = await testContext();
    await importPlaces(context, [shibuya]);
    expect(await importPlaces(context, [umeda], { replace: true, dryRun: true })).toEqual({
      added: ['大阪府 梅田 (station)'],
      changed: [],
      withdrawn: ['東京都 渋谷 (station)'],
    });
    await expect(importPlaces(context, [umeda, aPlace({ prefecture: '武蔵国' })])).rejects.toThrow(
      '"渋谷" is in "武蔵国", which is not a prefecture.',
    );
    expect(await readPlaces(context.db)).toEqual([shibuya]);
  });

  it.each(['東京', 'Tokyo', 'とうきょうと'])('takes %s for 東京都', async (prefecture) => {
    const context = await testContext();
    await importPlaces(context, [{ kind: 'station', name: '渋谷', prefecture, lat: 35.658, lng: 139.701 }]);
    expect(await readPlaces(context.db)).toEqual([shibuya]);
  });

  it('loses neither of two imports that run together', async () => {
    const context = await testContext();
    await Promise.all([importPlaces(context, [shibuya]), importPlaces(context, [aPlace({ name: '原宿' })])]);
    expect(await readPlaces(context.db)).toHaveLength(2);
  });
});
