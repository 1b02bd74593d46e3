import type { BanquetReceipt, BanquetRequest } from '@restaurant-coupon/core/contract/banquets';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import type { Generated } from 'kysely';

export interface BanquetTables {
  banquets: BanquetRequest & {
    id: Generated<number>;
    memberId: string | null;
    status: BanquetReceipt['status'];
    createdAt: Instant;
  };
}
