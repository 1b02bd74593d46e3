export { GuideScreen as default } from '@/components/stamp/GuideScreen';
