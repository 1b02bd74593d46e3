export { TermsScreen as default } from '@/components/more/LegalScreens';
