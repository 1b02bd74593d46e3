import type { Kysely, Transaction } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { BanquetTables } from '../banquets/tables';
import type { BenefitTables } from '../benefits/tables';
import type { CatalogTables } from '../catalog/tables';
import type { HttpTables } from '../http/tables';
import type { LotteryTables } from '../lottery/tables';
import type { PlaceTables } from '../places/tables';
import type { StampTables } from '../stamps/tables';
import type { TillTables } from '../till/tables';

/**
 * Names are camelCase in code and snake_case in the database, and so in raw SQL.
 * Booleans are 0 or 1, instants are epoch milliseconds (`bigint`), and dates are text.
 */
export type Schema = CatalogTables &
  HttpTables &
  AccountTables &
  StampTables &
  TillTables &
  BenefitTables &
  LotteryTables &
  PlaceTables &
  BanquetTables;

/** The database or a transaction on it. */
export type Database = Kysely<Schema>;
export type Trx = Transaction<Schema>;
