import type { Language } from '@restaurant-coupon/core/text/language';
import { useDeviceStore } from '@/stores/deviceStore';

/** Null follows the phone. */
export function useLanguageChoice(): Language | null {
  return useDeviceStore(({ language }) => language);
}

export function chooseLanguage(language: Language | null): void {
  useDeviceStore.setState({ language });
}
