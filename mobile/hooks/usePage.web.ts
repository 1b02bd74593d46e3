import { useEffect } from 'react';
import { chain } from '@/constants/chain';
import { loadWebFonts } from '@/services/webFonts';
import { useLanguage } from './useLanguage';

export function usePage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = chain.name[language];
  }, [language]);
  useEffect(loadWebFonts, []);
}
