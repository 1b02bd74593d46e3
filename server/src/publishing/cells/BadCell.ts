/** A value that cannot be used. The message is the cause, which the importer puts after the cell's address. */
export class BadCell extends Error {}

const LONGEST_QUOTE = 60;

/** Staff's text as it appears in a message: on one line, and short. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}

export function lostZeros(code: string, published: string): string {
  return `${code} looks like the published ${published} without its leading zeros: format the column as text`;
}
