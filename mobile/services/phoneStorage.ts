import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '@/locales/i18n';
import { showToast } from './toast';

/** The phone's key-value storage. A failed write is reported to the diner, and never thrown. */
export const phoneStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(key, value).catch(() => showToast(i18n.t('common.storageFailed'))),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
  async removeByPrefix(prefix: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
    );
  },
};
