const OUTAGE_CODES =
  /^(08|53|57P|25006|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|SQLITE_(BUSY|FULL|IOERR))/;
// pg gives these no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout)|not queryable$/;

export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDuplicateKey(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(errorCode(error));
}

/** The database cannot be reached or cannot take writes just now, so the same request may work later. */
export function isOutage(error: unknown): boolean {
  return (
    OUTAGE_CODES.test(errorCode(error)) || (error instanceof Error && OUTAGE_MESSAGES.test(error.message))
  );
}
