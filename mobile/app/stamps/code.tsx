export { MemberCodeScreen as default } from '@/components/stamp/MemberCodeScreen';
