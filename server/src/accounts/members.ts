import type { Member } from '@restaurant-coupon/core/contract/accounts';
import { type CalendarDate, type Instant, japanIso } from '@restaurant-coupon/core/time/japanTime';
import type { SelectQueryBuilder } from 'kysely';
import { isPostgres } from '../db/dialect';
import { precompiled } from '../db/precompiled';
import type { Database, Schema, Trx } from '../db/schema';

/** A member who is not deleted. */
export interface Account {
  id: string;
  email: string;
  passwordHash: string;
  nickname: string;
  birthday: CalendarDate;
  registeredAt: Instant;
}

export function accounts(db: Database): SelectQueryBuilder<Schema, 'members', Account> {
  return db.selectFrom('members').selectAll('members').where('deleted', '=', 0).$castTo<Account>();
}

export function accountByEmail(db: Database, email: string): Promise<Account | undefined> {
  return accounts(db).where('email', '=', email).executeTakeFirst();
}

export function profileOf({ id, email, nickname, birthday, registeredAt }: Account): Member {
  return { id, email, nickname, birthday, registeredAt: japanIso(registeredAt) };
}

const lockAccount = precompiled((db, id: string) =>
  accounts(db)
    .where('id', '=', id)
    .$if(isPostgres(db), (query) => query.forUpdate()),
);

/** Waits for any change to the account, such as its deletion, and holds off others until `trx` ends. */
export async function holdAccount(trx: Trx, id: string): Promise<Account | undefined> {
  return (await trx.executeQuery(lockAccount(trx, id))).rows[0];
}
