import { DeviceType, deviceType } from 'expo-device';
import { canOpenURL } from 'expo-linking';

/** A tablet can claim `tel:` for a video-call app, and a browser always does, so only a phone is believed. */
export async function canPlaceCalls(): Promise<boolean> {
  return deviceType === DeviceType.PHONE && canOpenURL('tel:0').catch(() => false);
}
