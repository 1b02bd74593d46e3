import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { CACHE_FOREVER, PAGE_HEADERS } from './headers';
import { Refusal } from './refusal';
import type { App } from './routes';

const BUILD_FOLDER = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../../dist/app' : 'app', import.meta.url),
);
// Anything else is a screen's address, where an id may hold a dot.
const FILE = /^(_expo\/|assets\/|[^/]+\.\w+$)/;
const HASHED_FILE = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

function notBuilt(): Refusal {
  return new Refusal(404, 'not_built', {
    ja: 'ブラウザ版がビルドされていません',
    en: 'The browser build is missing. Run `npm run build` and start the server again',
  });
}

export async function browserBuildRoutes(app: App, root = BUILD_FOLDER): Promise<void> {
  const options = { schema: { hide: true } };
  const pageFile = join(root, 'index.html');
  const page = existsSync(pageFile) ? readFileSync(pageFile, 'utf8') : undefined;
  if (page) {
    // npm gives every packed file one date, so a validator made from it would outlive an upgrade.
    await app.register(fastifyStatic, {
      root,
      serve: false,
      preCompressed: true,
      etag: false,
      lastModified: false,
      cacheControl: false,
      acceptRanges: false,
    });
  }
  for (const url of ['/', '/app']) app.get(url, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    if (!page) throw notBuilt();
    const path = request.params['*'];
    const isFile = FILE.test(path);
    const caching = isFile && HASHED_FILE.test(path) ? CACHE_FOREVER : 'no-cache';
    reply.headers(PAGE_HEADERS).headers({ 'cache-control': caching, vary: 'accept-encoding' });
    return isFile ? reply.sendFile(path) : reply.type('text/html; charset=utf-8').send(page);
  });
}
