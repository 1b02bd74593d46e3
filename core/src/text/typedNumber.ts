const DASHES = /[\p{Pd}−ー]/gu;

/** A number as a person typed it, with ASCII digits, ASCII hyphens and no spaces. */
export function plainNumber(typed: string): string {
  return typed.normalize('NFKC').replace(DASHES, '-').replace(/\s/g, '');
}

/** For codes, where dashes only group the digits. */
export function plainDigits(typed: string): string {
  return plainNumber(typed).replace(/-/g, '');
}
