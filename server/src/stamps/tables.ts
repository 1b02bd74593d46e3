import type { LedgerEntry, StampCard } from '@restaurant-coupon/core/contract/stamps';

export interface CardRow {
  memberId: string;
  total: number;
  /** The member's own bonus stamps, with any that an open code reserves. */
  bonus: number;
  /** The highest stage ever reached, whose benefits stay earned when stamps leave. */
  bestLevel: number;
  lastVisitAt: number | null;
  /** The position of the latest ledger entry. */
  entries: number;
}

export interface LedgerRow {
  memberId: string;
  position: number;
  type: LedgerEntry['type'];
  count: number;
  storeId: string | null;
  billYen: number | null;
  createdAt: number;
}

/** A member's latest code. One that is `open` past `expiresAt` has expired. */
export interface Share {
  code: string;
  count: number;
  expiresAt: number;
  status: NonNullable<StampCard['lastShare']>['status'];
}

export interface StampTables {
  stampCards: CardRow;
  stampLedger: LedgerRow;
  shareCodes: Share & { memberId: string; claimedBy: string | null };
}
