import { newsItemSchema } from '@restaurant-coupon/core/contract/catalog';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { z } from 'zod';
import { PreparedReply } from '../http/preparedReply';
import { notFound } from '../http/refusal';
import type { Routes } from '../http/routes';
import type { Catalog } from './catalog';
import { isReleased, type View, VIEWS } from './views';

/** Prepares a view again only when staff have changed it or its time is up. */
function keepPrepared(catalog: Catalog, view: View): (now: Instant) => PreparedReply {
  let current: { reply: PreparedReply; from: Instant; until: Instant } | undefined;
  for (const kind of view.kinds) catalog.subscribe(kind, () => (current = undefined));
  return (now) => {
    if (!current || now < current.from || now >= current.until) {
      const until = view.changesAt?.(catalog, now) ?? Infinity;
      current = { reply: new PreparedReply(view.at(catalog, now)), from: now, until };
    }
    return current.reply;
  };
}

/** None of these touches the database, so they go on through an outage. */
export const catalogRoutes: Routes = (app, { catalog, clock }) => {
  for (const [url, view] of Object.entries(VIEWS)) {
    const prepared = keepPrepared(catalog, view);
    app.get(url, { schema: { summary: view.summary, response: { 200: view.schema } } }, (_request, reply) => {
      const now = clock.now();
      prepared(now).send(reply, now);
    });
  }

  const preparedNews = new WeakMap<object, PreparedReply>();
  app.get(
    '/news/:id',
    {
      schema: {
        summary: 'One news item',
        params: z.object({ id: z.string() }),
        response: { 200: newsItemSchema },
      },
    },
    (request, reply) => {
      const item = catalog.news.get(request.params.id);
      if (!item || !isReleased(item, clock.now())) throw notFound();
      const prepared = preparedNews.get(item) ?? new PreparedReply(item);
      preparedNews.set(item, prepared);
      prepared.send(reply, clock.now());
    },
  );

  app.get(
    '/health',
    {
      schema: {
        summary: '200 while this server answers; `degraded` while it cannot reach the database',
        response: { 200: z.object({ status: z.enum(['ok', 'degraded']) }) },
      },
    },
    () => ({ status: catalog.isCurrent ? ('ok' as const) : ('degraded' as const) }),
  );
};
