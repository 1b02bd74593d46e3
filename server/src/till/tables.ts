export interface VisitRow {
  /** The store with the receipt id, or else with the member and the time. */
  id: string;
  memberId: string;
  storeId: string;
  billYen: number;
  visitedAt: number;
  /** All that the visit earned, of which `bonus` are shareable. */
  stamps: number;
  bonus: number;
  /** These three are the first reply, which a repeat gets again. */
  totalAfter: number;
  shareableAfter: number;
  stageAfter: number;
  voidedAt: number | null;
}

export interface TillTables {
  tillKeys: { keyHash: string; storeId: string; createdAt: number };
  visits: VisitRow;
}
