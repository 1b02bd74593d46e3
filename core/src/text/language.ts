const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Bilingual<T = string> = Record<Language, T>;

/** The first supported language among BCP 47 tags in order of preference, or else Japanese. */
export function pickLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const primary = tag.trim().toLowerCase().split(/[-_;]/)[0];
    const supported = LANGUAGES.find((language) => language === primary);
    if (supported) return supported;
  }
  return 'ja';
}
