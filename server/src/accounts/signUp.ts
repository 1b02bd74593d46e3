import { randomInt } from 'node:crypto';
import { isPlausibleBirthday } from '@restaurant-coupon/core/birthday/plausibility';
import type { SignUp } from '@restaurant-coupon/core/contract/accounts';
import { MEMBER_ID_LENGTH, withCheckDigit } from '@restaurant-coupon/core/stamps/memberId';
import { type Instant, japanDate } from '@restaurant-coupon/core/time/japanTime';
import type { Trx } from '../db/schema';
import { lock } from '../db/transaction';
import { invalidInput } from '../http/refusal';
import { openCard } from '../stamps/cards';
import { type Account, accountByEmail } from './members';
import { emailTaken } from './refusals';
import { randomDigits } from './secrets';

/** It never begins with 0, which a till or a spreadsheet might drop. */
function randomMemberId(): string {
  return withCheckDigit(`${randomInt(1, 10)}${randomDigits(MEMBER_ID_LENGTH - 2)}`);
}

/** The caller hashes the password first, since that is too slow for a transaction. */
export async function createAccount(
  trx: Trx,
  { email, nickname, birthday }: Omit<SignUp, 'password'>,
  passwordHash: string,
  now: Instant,
): Promise<Account> {
  if (!isPlausibleBirthday(birthday, japanDate(now))) throw invalidInput({ birthday: 'birthday' });
  await lock(trx, `email:${email}`);
  if (await accountByEmail(trx, email)) throw emailTaken();

  for (;;) {
    const account = { id: randomMemberId(), email, passwordHash, nickname, birthday, registeredAt: now };
    const inserted = await trx
      .insertInto('members')
      .values({ ...account, deleted: 0 })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) continue;
    await openCard(trx, account.id);
    return account;
  }
}
