/**
 * The English for a Japanese table: the same keys, and `key_one` where a count of 1 reads differently.
 * The plain key serves every other count, so nothing depends on `Intl.PluralRules`.
 */
export type Translation<Japanese> = Record<keyof Japanese, string> &
  Partial<Record<`${keyof Japanese & string}_one`, string>>;
