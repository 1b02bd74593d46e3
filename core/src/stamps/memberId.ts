export const MEMBER_ID_LENGTH = 12;

const MEMBER_ID = new RegExp(`^\\d{${MEMBER_ID_LENGTH}}$`);

/** Appends a Luhn check digit: the scheme of payment cards, which tills can already verify. */
export function withCheckDigit(digits: string): string {
  let sum = 0;
  for (let fromRight = 0; fromRight < digits.length; fromRight++) {
    const weighted = Number(digits[digits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 2 : 1);
    sum += weighted > 9 ? weighted - 9 : weighted;
  }
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export function isMemberId(text: string): boolean {
  return MEMBER_ID.test(text) && withCheckDigit(text.slice(0, -1)) === text;
}
