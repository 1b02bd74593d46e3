import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map view crashes the app when it is mounted without a key. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}
