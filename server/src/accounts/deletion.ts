import { eraseBanquetContacts } from '../banquets/eraseContacts';
import type { ServerContext } from '../context';
import { enqueue, transaction } from '../db/transaction';
import { forgetResults } from '../http/idempotency';
import type { Account } from './members';
import { forgetTries } from './throttle';

const ERASED = { deleted: 1, email: null, passwordHash: null, nickname: null, birthday: null } as const;

// The card goes first: deleting it waits for any visit or claim under way, and turns away later ones.
const OWN_TABLES = [
  'stampCards',
  'stampLedger',
  'shareCodes',
  'sessions',
  'resetCodes',
  'pushTokens',
] as const;

/** Visits stay under the bare id, so that a till's repeat or void of a receipt is still answered. */
export async function deleteAccount({ db }: ServerContext, { id, email }: Account): Promise<void> {
  await transaction(db, async (trx) => {
    await enqueue(trx, trx.updateTable('members').set(ERASED).where('id', '=', id));
    for (const table of OWN_TABLES) await enqueue(trx, trx.deleteFrom(table).where('memberId', '=', id));
    await enqueue(trx, trx.deleteFrom('benefits').where('holder', '=', id));
    await eraseBanquetContacts(trx, id);
    await forgetResults(trx, id, email);
    await forgetTries(trx, email);
  });
}
