/** One sheet as text, with blank rows kept so that an index gives the spreadsheet's row number. */
export interface Grid {
  /** The sheet's name, in a workbook. */
  sheet?: string;
  rows: string[][];
}

/** A fault of the whole file. The importer puts the file's name before the message. */
export class BadFile extends Error {
  constructor(
    message: string,
    readonly details: readonly string[] = [],
  ) {
    super(message);
  }
}

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const OVER_THE_LIMIT = 'is over the limit of 50 MB';
