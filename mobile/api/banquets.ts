import {
  type BanquetReceipt,
  banquetReceiptSchema,
  type BanquetRequest,
} from '@restaurant-coupon/core/contract/banquets';
import { request } from './client';

export function requestBanquet(body: BanquetRequest, idempotencyKey: string): Promise<BanquetReceipt> {
  return request(
    { method: 'POST', url: '/banquet', body, personal: true, idempotencyKey },
    banquetReceiptSchema,
  );
}
