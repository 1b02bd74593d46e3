import type { Kysely, Transaction } from 'kysely';
import type { MemberTables } from '../accounts/tables';
import type { BanquetTables } from '../banquets/tables';
import type { CatalogTables } from '../catalog/tables';
import type { HttpTables } from '../http/tables';
import type { PlaceTables } from '../places/tables';

/**
 * Names are camelCase in code and snake_case in the database, and so in raw SQL.
 * Booleans are 0 or 1, instants are epoch milliseconds (`bigint`), and dates are text.
 */
export type Schema = CatalogTables & HttpTables & MemberTables & PlaceTables & BanquetTables;

/** The database or a transaction on it. */
export type Database = Kysely<Schema>;
export type Trx = Transaction<Schema>;
