import type { Language } from '@restaurant-coupon/core/text/language';
import { useEffect, useState } from 'react';
import { benefitsResource } from '@/api/benefits';
import { configResource, couponsResource } from '@/api/catalog';
import { connectClient } from '@/api/host';
import { i18n } from '@/locales/i18n';
import { phoneLanguage } from '@/services/phoneLanguage';
import { refreshResources, restoreResource } from '@/services/queryCache';
import { randomId } from '@/services/randomId';
import { useDeviceStore } from '@/stores/deviceStore';
import '@/stores/everyStore';
import { restoreStores } from '@/stores/persistedStore';
import { useSessionStore } from '@/stores/sessionStore';
import { noteServerTime } from '@/stores/syncStore';
import { restoreSession } from './useSession';

function appLanguage(): Language {
  return useDeviceStore.getState().language ?? phoneLanguage();
}

function applyLanguage(): void {
  if (i18n.language !== appLanguage()) void i18n.changeLanguage(appLanguage());
}

useDeviceStore.subscribe(applyLanguage);

connectClient({
  token: () => useSessionStore.getState().token,
  deviceId: () => useDeviceStore.getState().deviceId,
  language: appLanguage,
  onServerTime: noteServerTime,
  onTokenRefused: (token) => {
    if (useSessionStore.getState().token === token) useSessionStore.setState({ refused: true });
  },
});

/** Reads from the phone what the first screen needs. Nothing here waits for the network. */
async function launch(): Promise<void> {
  await Promise.all([
    restoreStores(),
    restoreResource(couponsResource),
    restoreResource(benefitsResource),
    restoreResource(configResource),
  ]);
  void refreshResources();
  const isFirstLaunch = useDeviceStore.getState().deviceId === '';
  if (isFirstLaunch) useDeviceStore.setState({ deviceId: randomId() });
  await restoreSession(isFirstLaunch);
}

/** Whether the app may draw. If the keychain cannot be read, it still opens, for a guest. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void launch()
      .catch(console.error)
      .then(() => setReady(true));
  }, []);
  return ready;
}
