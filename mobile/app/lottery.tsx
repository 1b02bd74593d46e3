export { LotteryScreen as default } from '@/components/lottery/LotteryScreen';
