import type { Language } from '@restaurant-coupon/core/text/language';
import { useTranslation } from 'react-i18next';
import { type Formats, formats } from '@/utils/format';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormats(): Formats {
  return formats[useLanguage()];
}
