import { MAX_QUERY_LENGTH, placeSchema } from '@restaurant-coupon/core/contract/places';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { Geocoder } from './geocoder';

export const placeRoutes: Routes = (app, context) => {
  const geocoder = new Geocoder(context);
  app.addHook('onListen', (done) => {
    geocoder.warm();
    done();
  });

  app.get(
    '/geocode',
    {
      schema: {
        tags: ['places'],
        summary: 'The places that a name, postal code or address may mean, best first',
        querystring: z.object({ q: z.string().default('').describe(`Up to ${MAX_QUERY_LENGTH} characters`) }),
        response: { 200: z.array(placeSchema) },
      },
    },
    async ({ query: { q } }) => {
      if (q.length > MAX_QUERY_LENGTH) {
        throw new Refusal(400, 'query_too_long', {
          ja: `検索する言葉は${MAX_QUERY_LENGTH}文字以内で入力してください`,
          en: `Search with at most ${MAX_QUERY_LENGTH} characters`,
        });
      }
      return geocoder.search(q);
    },
  );
};
