import {
  type Draw,
  drawSchema,
  type LotteryStatus,
  lotteryStatusSchema,
} from '@restaurant-coupon/core/contract/benefits';
import { request } from './client';
import type { Resource } from './resource';

export const lotteryResource: Resource<LotteryStatus> = {
  name: 'lottery',
  schema: () => lotteryStatusSchema,
  personal: true,
};

export function drawLottery(idempotencyKey: string): Promise<Draw> {
  return request({ method: 'POST', url: '/lottery/draw', idempotencyKey, personal: true }, drawSchema);
}
