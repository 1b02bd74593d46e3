export { StampsScreen as default } from '@/components/stamp/StampsScreen';
