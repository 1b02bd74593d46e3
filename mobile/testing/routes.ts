import { memberSchema, sessionSchema } from '@restaurant-coupon/core/contract/accounts';
import { benefitSchema, drawSchema, lotteryStatusSchema } from '@restaurant-coupon/core/contract/benefits';
import {
  couponSchema,
  newsItemSchema,
  storeSchema,
  wallpaperSchema,
} from '@restaurant-coupon/core/contract/catalog';
import { configSchema } from '@restaurant-coupon/core/contract/config';
import { placeSchema } from '@restaurant-coupon/core/contract/places';
import { claimResultSchema, openShareSchema, stampCardSchema } from '@restaurant-coupon/core/contract/stamps';
import { z } from 'zod';
import * as fixtures from './fixtures';

const NO_CONTENT = [z.undefined(), undefined];
const session = { token: 'token-1', member: fixtures.aMember() };
const tomorrow = '2027-03-02T00:00:00+09:00';

/** Each route's reply schema from the contract, and what the stand-in answers unless a test says otherwise. */
export const ROUTES = {
  'GET /coupons': [couponSchema.array(), fixtures.COUPONS],
  'GET /stores': [storeSchema.array(), [fixtures.aStore()]],
  'GET /news': [newsItemSchema.array(), [fixtures.aNewsItem()]],
  'GET /news/:id': [newsItemSchema, fixtures.aNewsItem()],
  'GET /wallpapers': [wallpaperSchema.array(), [fixtures.aWallpaper()]],
  'GET /config': [configSchema, fixtures.aConfig()],
  'GET /geocode': [placeSchema.array(), []],
  'POST /banquet': [z.object({ id: z.string(), status: z.string() }), { id: 'banquet-1', status: 'sent' }],
  'GET /lottery': [lotteryStatusSchema, { canDraw: true, won: false, nextDrawAt: fixtures.NOW }],
  'POST /lottery/draw': [drawSchema, { won: false, nextDrawAt: tomorrow }],
  'POST /auth/signup': [sessionSchema, session],
  'POST /auth/signin': [sessionSchema, session],
  'POST /auth/reset': [sessionSchema, session],
  'POST /auth/signout': NO_CONTENT,
  'GET /me': [memberSchema, session.member],
  'PATCH /me': [memberSchema, ({ body }) => fixtures.aMember(body)],
  'DELETE /me': NO_CONTENT,
  'PUT /push-token': NO_CONTENT,
  'GET /stamps': [stampCardSchema, fixtures.aStampCard()],
  'POST /share': [
    openShareSchema,
    ({ body }) => ({ code: '123456', expiresAt: '2027-03-01T12:10:00+09:00', ...body }),
  ],
  'DELETE /share': NO_CONTENT,
  'POST /share/claim': [claimResultSchema, { count: 2 }],
  'GET /benefits': [benefitSchema.array(), []],
  'PATCH /benefits/:id': [benefitSchema, ({ body }) => fixtures.aBenefit(body)],
  'POST /benefits/:id/use': [benefitSchema, ({ body }) => fixtures.aBenefit({ ...body, status: 'used' })],
};
