import type { Language } from '@restaurant-coupon/core/text/language';
import { useSyncExternalStore } from 'react';
import { i18n } from '@/locales/i18n';
import { type Formats, formats } from '@/utils/format';

function watchLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function useLanguage(): Language {
  return useSyncExternalStore(watchLanguage, () => i18n.language as Language);
}

export function useFormats(): Formats {
  return formats[useLanguage()];
}
