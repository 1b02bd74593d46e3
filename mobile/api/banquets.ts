import type { BanquetRequest } from '@restaurant-coupon/core/contract/banquets';
import { send } from './client';

export async function requestBanquet(body: BanquetRequest, idempotencyKey: string): Promise<void> {
  await send({ method: 'POST', url: '/banquet', body, personal: true, idempotencyKey });
}
