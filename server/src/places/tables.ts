export interface PlaceTables {
  /**
   * Imported places are only ever read whole. One JSON array of `StoredRow`s for each prefecture loads
   * quickly, and keeps the write lock of an import short.
   */
  importedPlaces: { prefecture: string; json: string };
}
