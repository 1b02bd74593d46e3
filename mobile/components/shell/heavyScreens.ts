// Screens that the coupon list and the clerk screen do not need. They form one chunk, since whatever two
// chunks share is loaded before the first paint.
export { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';
export { ProfileScreen } from '@/components/account/ProfileScreen';
export { ResetPasswordScreen } from '@/components/account/ResetPasswordScreen';
export { SignInScreen } from '@/components/account/SignInScreen';
export { SignUpScreen } from '@/components/account/SignUpScreen';
export { BanquetScreen } from '@/components/banquet/BanquetScreen';
export { MyStorePicker } from '@/components/coupon/MyStorePicker';
export { LotteryScreen } from '@/components/lottery/LotteryScreen';
export { CreditsScreen } from '@/components/more/CreditsScreen';
export { LanguageScreen } from '@/components/more/LanguageScreen';
export { TermsScreen } from '@/components/more/LegalScreens';
export { PrivacyScreen } from '@/components/more/LegalScreens';
export { MoreScreen } from '@/components/more/MoreScreen';
export { WallpaperScreen } from '@/components/more/WallpaperScreen';
export { WallpapersScreen } from '@/components/more/WallpapersScreen';
export { NewsItemScreen } from '@/components/news/NewsItemScreen';
export { NewsScreen } from '@/components/news/NewsScreen';
export { GuideScreen } from '@/components/stamp/GuideScreen';
export { MemberCodeScreen } from '@/components/stamp/MemberCodeScreen';
export { ReceiveScreen } from '@/components/stamp/ReceiveScreen';
export { ShareScreen } from '@/components/stamp/ShareScreen';
export { StampsScreen } from '@/components/stamp/StampsScreen';
export { StoreScreen } from '@/components/store/StoreScreen';
export { StoresScreen } from '@/components/store/StoresScreen';
