import { extname } from 'node:path';
import { z } from 'zod';
import { CACHE_FOREVER } from '../http/headers';
import { notFound } from '../http/refusal';
import type { Routes } from '../http/routes';
import { readPicture } from './pictures';

const MAX_CACHED_BYTES = 64 * 1024 * 1024;

export const pictureRoutes: Routes = (app, { db }) => {
  const cache = new Map<string, Buffer>();
  let cachedBytes = 0;

  async function load(path: string): Promise<Buffer> {
    const bytes = await readPicture(db, path);
    if (!bytes) throw notFound();
    if (!cache.has(path)) cachedBytes += bytes.length;
    cache.set(path, bytes);
    for (const [oldest, { length }] of cache) {
      if (cachedBytes <= MAX_CACHED_BYTES) break;
      cache.delete(oldest);
      cachedBytes -= length;
    }
    return bytes;
  }

  const schema = { summary: 'A published picture', params: z.object({ name: z.string() }) };
  app.get('/pictures/:name', { schema }, async (request, reply) => {
    const path = `/pictures/${request.params.name}`;
    const bytes = cache.get(path) ?? (await load(path));
    return reply
      .type(`image/${extname(path).slice(1)}`)
      .header('cache-control', CACHE_FOREVER)
      .send(bytes);
  });
};
