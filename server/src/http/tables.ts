/** Keys and callers are digests, so no address or e-mail is stored here. */
export interface HttpTables {
  idempotentResults: { key: string; caller: string; sealed: string; expiresAt: number };
  /** `failures` is a JSON array of instants. */
  lockouts: { key: string; failures: string; lockedUntil: number; expiresAt: number };
  requestCounts: { key: string; count: number; expiresAt: number };
}
