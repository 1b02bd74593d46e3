import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { afterTest, testContext } from '../../../testing/harness';
import { tempFolder } from '../../../testing/storage';
import { buildApp } from '../../app';

const SCRIPT = `_expo/static/js/web/entry-${'a1'.repeat(16)}.js`;
const FILES = {
  'app/index.html': 'page',
  'app/favicon.ico': 'icon',
  [`app/${SCRIPT}`]: 'script',
  [`app/${SCRIPT}.br`]: 'script in brotli',
  [`app/${SCRIPT}.gz`]: 'script in gzip',
  'outside.txt': 'not for the public',
};

async function serving(files: Record<string, string>) {
  const folder = tempFolder(afterTest);
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
  const app = await buildApp(await testContext(), join(folder, 'app'));
  return (url: string, encoding = 'gzip, br') =>
    app.inject({ url, headers: { 'accept-encoding': encoding } });
}

test("every screen's address gives the page, uncached and fit for plain HTTP", async () => {
  const get = await serving(FILES);
  for (const url of ['/', '/app']) expect((await get(url)).headers.location).toBe('/app/');
  for (const url of [
    '/app/',
    '/app/coupons',
    '/app/stores/No.12',
    `/app/news/item-${'a1'.repeat(16)}.v2`,
    '/app/stores/%E6%96%B0%E5%AE%BF?from=map',
  ]) {
    const { body, headers } = await get(url);
    expect([body, headers['cache-control']]).toEqual(['page', 'no-cache']);
    expect(headers['content-security-policy']).toContain("script-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  }
});

test('a hashed file is immutable and comes precompressed', async () => {
  const get = await serving(FILES);
  expect(await get(`/app/${SCRIPT}`)).toMatchObject({
    body: 'script in brotli',
    headers: {
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    },
  });
  expect((await get(`/app/${SCRIPT}`, 'gzip')).body).toBe('script in gzip');
  expect((await get(`/app/${SCRIPT}`, '')).body).toBe('script');
  expect(await get('/app/favicon.ico')).toMatchObject({
    body: 'icon',
    headers: { 'cache-control': 'no-cache' },
  });
});

test('a missing file is an uncached 404, and nothing outside the build is served', async () => {
  const get = await serving(FILES);
  for (const path of [
    SCRIPT.replace('entry', 'gone'),
    'assets/',
    'robots.txt',
    `assets/${'a'.repeat(300)}`,
  ]) {
    expect(await get(`/app/${path}`), path).toMatchObject({
      statusCode: 404,
      headers: { 'cache-control': 'no-store' },
    });
  }
  for (const path of ['assets/..%2F..%2Foutside.txt', 'assets/%00']) {
    expect([400, 403, 404]).toContain((await get(`/app/${path}`)).statusCode);
  }
});

test('without a build the API works and the page says what to do', async () => {
  const get = await serving({});
  expect((await get('/stores')).statusCode).toBe(200);
  expect((await get('/app/')).json().code).toBe('not_built');
});
