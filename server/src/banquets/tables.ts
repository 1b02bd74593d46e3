export interface BanquetTables {
  noBanquetTablesYet?: never;
}
