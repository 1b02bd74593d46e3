export { LanguageScreen as default } from '@/components/more/LanguageScreen';
