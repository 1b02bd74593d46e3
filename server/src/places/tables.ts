export interface PlaceTables {
  noPlaceTablesYet?: never;
}
