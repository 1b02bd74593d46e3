import { type Language, pickLanguage } from '@restaurant-coupon/core/text/language';
import { getLocales } from 'expo-localization';

export function phoneLanguage(): Language {
  return pickLanguage(getLocales().map(({ languageTag }) => languageTag));
}
