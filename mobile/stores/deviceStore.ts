import type { Language } from '@restaurant-coupon/core/text/language';
import { persistedStore } from './persistedStore';

interface DeviceState {
  /** Empty until the first launch. */
  deviceId: string;
  /** Null follows the phone. */
  language: Language | null;
}

export const useDeviceStore = persistedStore<DeviceState>('identity', 'device', {
  deviceId: '',
  language: null,
});
