export { ReceiveScreen as default } from '@/components/stamp/ReceiveScreen';
