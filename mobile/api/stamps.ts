import {
  type Claim,
  type ClaimResult,
  claimResultSchema,
  type OpenShare,
  openShareSchema,
  type StampCard,
  stampCardSchema,
} from '@restaurant-coupon/core/contract/stamps';
import { request, send } from './client';
import type { Resource } from './resource';

export const stampsResource: Resource<StampCard> = {
  name: 'stamps',
  schema: () => stampCardSchema,
  personal: true,
};

export function issueShare(count: number, idempotencyKey: string): Promise<OpenShare> {
  return request(
    { method: 'POST', url: '/share', body: { count }, idempotencyKey, personal: true },
    openShareSchema,
  );
}

export async function cancelShare(idempotencyKey: string): Promise<void> {
  await send({ method: 'DELETE', url: '/share', idempotencyKey, personal: true });
}

export function claimShare(body: Claim, idempotencyKey: string): Promise<ClaimResult> {
  return request(
    { method: 'POST', url: '/share/claim', body, idempotencyKey, personal: true },
    claimResultSchema,
  );
}
