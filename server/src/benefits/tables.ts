import type { Benefit } from '@restaurant-coupon/core/contract/benefits';

export interface BenefitRow {
  id: string;
  /** A member's id, or a guest's device id. */
  holder: string;
  kind: Benefit['kind'];
  level: number | null;
  year: number | null;
  /** JSON: the coupon as it was issued. */
  coupon: string;
  issuedAt: number;
  validUntil: number;
  /** A JSON array. */
  dessertOptions: string;
  chosenDessert: string | null;
  usedAt: number | null;
}

export interface BenefitTables {
  benefits: BenefitRow;
}
