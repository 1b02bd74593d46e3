import type { Place } from '@restaurant-coupon/core/contract/places';
import { describe, expect, it } from 'vitest';
import { aStore } from '../../../testing/fixtures';
import { testContext, testServer, type TestServer } from '../../../testing/harness';
import { publish } from '../../catalog/publish';
import { importPlaces } from '../importPlaces';
import { aPlace } from './fixtures';

async function first({ app }: TestServer, q: string): Promise<Place | undefined> {
  return (await app.inject({ url: '/geocode', query: { q } })).json<Place[]>()[0];
}

describe('GET /geocode', { timeout: 30_000 }, () => {
  it('answers a place, an empty query and an overlong one', async () => {
    const server = await testServer();
    expect(await first(server, '京都市北区')).toEqual({
      name: '北区',
      label: '京都府京都市北区',
      kind: 'ward',
      prefecture: '京都府',
      lat: expect.closeTo(35.03, 1),
      lng: expect.closeTo(135.75, 1),
      approximate: true,
      likely: true,
    });
    for (const url of ['/geocode', '/geocode?q=']) expect((await server.app.inject(url)).json()).toEqual([]);

    const refused = await server.app.inject({
      url: '/geocode',
      query: { q: 'a'.repeat(10_000) },
      headers: { 'accept-language': 'en' },
    });
    expect(refused.statusCode).toBe(400);
    expect(refused.json()).toEqual({ code: 'query_too_long', message: 'Search with at most 200 characters' });
  });

  it("places rough points among the chain's stores, and follows their changes", async () => {
    const at = (id: string, address: string, lat: number, lng: number) => aStore({ id, address, lat, lng });
    const server = await testServer({
      stores: [
        at('A', '神奈川県横浜市青葉区美しが丘1-1', 35.578, 139.558),
        at('B', '横浜市青葉区市ケ尾町1', 35.552, 139.541),
        at('C', '横浜市青葉区奈良1-1', 35.556, 139.486),
        at('D', '横浜市金沢区泥亀1-1', 43.06, 141.35),
      ],
    });
    expect(await first(server, '横浜市')).toMatchObject({
      lat: expect.closeTo(35.44, 1),
      approximate: false,
    });
    expect(await first(server, '横浜市青葉区')).toMatchObject({ lat: 35.552, lng: 139.541 });
    expect(await first(server, '横浜 美しが丘')).toMatchObject({ lat: 35.578, approximate: true });
    expect(await first(server, '横浜市青葉区鴨志田町')).toMatchObject({ lat: 35.552 });
    expect(await first(server, '金沢区')).toMatchObject({ lat: expect.closeTo(35.35, 1) });

    await publish(server, 'stores', [at('E', '横浜市金沢区泥亀1-1', 35.339, 139.623)], { replace: true });
    expect(await first(server, '金沢区')).toMatchObject({ lat: 35.339 });
    expect(await first(server, '横浜市青葉区')).not.toMatchObject({ lat: 35.552 });
  });

  it("prefers an imported point to a store's, and notices another process's import", async () => {
    const server = await testServer({
      stores: [aStore({ address: '東京都渋谷区神南1-1', lat: 35.662, lng: 139.7 })],
    });
    expect(await first(server, '渋谷区神南')).toMatchObject({ lat: 35.662, approximate: true });

    const command = await testContext({ variables: server.variables });
    await importPlaces(
      command,
      [aPlace({ kind: 'neighbourhood', name: '神南', code: '13113', lat: 35.665 })],
      {},
    );
    await server.catalog.refresh();
    expect(await first(server, '渋谷区神南')).toMatchObject({ lat: 35.665, approximate: false });
  });

  it('recovers when the database failed while it was loading', async () => {
    const server = await testServer();
    await server.db.schema.alterTable('importedPlaces').renameTo('away').execute();
    expect((await server.app.inject('/geocode?q=osaka')).statusCode).toBeGreaterThanOrEqual(500);
    await server.db.schema.alterTable('away').renameTo('importedPlaces').execute();
    expect(await first(server, 'osaka')).toMatchObject({ name: '大阪市' });
  });
});
