import { type ColumnDefinitionBuilder, sql } from 'kysely';
import type { Trx } from '../schema';

const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey();
const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

async function createAccountTables({ schema }: Trx): Promise<void> {
  await schema
    .createTable('members')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('nickname', 'text')
    .addColumn('birthday', 'text')
    .addColumn('registeredAt', 'bigint', required)
    .addColumn('deleted', 'integer', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('memberId', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByMember').on('sessions').column('memberId').execute();
  await schema.createIndex('sessionsByExpiry').on('sessions').column('expiresAt').execute();
  await schema
    .createTable('resetCodes')
    .addColumn('memberId', 'text', key)
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('pushTokens')
    .addColumn('holder', 'text', key)
    .addColumn('memberId', 'text')
    .addColumn('token', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema.createIndex('pushTokensByMember').on('pushTokens').column('memberId').execute();
}

async function createStampTables({ schema }: Trx): Promise<void> {
  await schema
    .createTable('stampCards')
    .addColumn('memberId', 'text', key)
    .addColumn('total', 'bigint', required)
    .addColumn('bonus', 'bigint', required)
    .addColumn('bestLevel', 'bigint', required)
    .addColumn('lastVisitAt', 'bigint')
    .addColumn('entries', 'integer', required)
    .addCheckConstraint('bonusWithinTotal', sql`bonus >= 0 and bonus <= total`)
    .execute();
  await schema
    .createTable('stampLedger')
    .addColumn('memberId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('storeId', 'text')
    .addColumn('billYen', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('stampLedgerKey', ['memberId', 'position'])
    .execute();
  await schema
    .createTable('shareCodes')
    .addColumn('memberId', 'text', key)
    .addColumn('code', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('claimedBy', 'text')
    .execute();
  await schema
    .createIndex('openShareCodes')
    .unique()
    .on('shareCodes')
    .column('code')
    .where(sql.ref('status'), '=', 'open')
    .execute();
}

async function createTillTables({ schema }: Trx): Promise<void> {
  await schema
    .createTable('tillKeys')
    .addColumn('keyHash', 'text', key)
    .addColumn('storeId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('visits')
    .addColumn('id', 'text', key)
    .addColumn('memberId', 'text', required)
    .addColumn('storeId', 'text', required)
    .addColumn('billYen', 'integer', required)
    .addColumn('visitedAt', 'bigint', required)
    .addColumn('stamps', 'integer', required)
    .addColumn('bonus', 'integer', required)
    .addColumn('totalAfter', 'bigint', required)
    .addColumn('shareableAfter', 'bigint', required)
    .addColumn('stageAfter', 'bigint', required)
    .addColumn('voidedAt', 'bigint')
    .execute();
  await schema.createIndex('visitsByMember').on('visits').columns(['memberId', 'visitedAt']).execute();
}

async function createBenefitTables({ schema }: Trx): Promise<void> {
  await schema
    .createTable('benefits')
    .addColumn('id', 'text', key)
    .addColumn('holder', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('level', 'bigint')
    .addColumn('year', 'integer')
    .addColumn('coupon', 'text', required)
    .addColumn('issuedAt', 'bigint', required)
    .addColumn('validUntil', 'bigint', required)
    .addColumn('dessertOptions', 'text', required)
    .addColumn('chosenDessert', 'text')
    .addColumn('usedAt', 'bigint')
    .addUniqueConstraint('oneBenefitPerLevel', ['holder', 'level'])
    .addUniqueConstraint('oneBenefitPerYear', ['holder', 'year'])
    .execute();
  await schema.createIndex('benefitsByDeadline').on('benefits').columns(['kind', 'validUntil']).execute();
  await schema
    .createTable('lotteryDraws')
    .addColumn('day', 'text', required)
    .addColumn('holder', 'text', required)
    .addColumn('asGuest', 'integer', required)
    .addColumn('prizeId', 'text')
    .addColumn('drawnAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneDrawPerDay', ['day', 'holder'])
    .execute();
}

export async function createMemberTables(trx: Trx): Promise<void> {
  await createAccountTables(trx);
  await createStampTables(trx);
  await createTillTables(trx);
  await createBenefitTables(trx);
}
