export { ShareScreen as default } from '@/components/stamp/ShareScreen';
