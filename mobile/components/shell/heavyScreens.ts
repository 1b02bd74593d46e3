// Screens whose libraries the coupon list does not need. They form one chunk, since whatever two
// chunks share is loaded before the first paint.
export { MyStorePicker } from '@/components/coupon/MyStorePicker';
export { StoresScreen } from '@/components/store/StoresScreen';
