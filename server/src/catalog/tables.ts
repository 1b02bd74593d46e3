export interface CatalogTables {
  versions: { topic: string; version: number };
  /** A kind is always read whole, so it is one JSON array, in the staff's order. */
  documents: { kind: string; json: string };
  pictures: { path: string; bytes: Buffer };
}
