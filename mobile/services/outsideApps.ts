import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { plainNumber } from '@restaurant-coupon/core/text/typedNumber';
import { canOpenURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { chain } from '@/constants/chain';
import { i18n } from '@/locales/i18n';
import { showToast } from './toast';

/** The number alone, without a note such as （予約専用）. Empty when there is nothing to dial. */
export function dialledNumber(phone: string): string {
  return /\+?\d[\d()-]{5,}\d/.exec(plainNumber(phone))?.[0].replace(/[()-]/g, '') ?? '';
}

async function open(url: string): Promise<void> {
  // React Native's opens a new tab in a browser, where expo-linking's would replace the app.
  await Linking.openURL(url).catch(() => showToast(i18n.t('stores.cannotOpen')));
}

export function callStore({ phone }: Store): Promise<void> {
  return open(`tel:${dialledNumber(phone)}`);
}

export function routeToStore({ lat, lng }: Store): Promise<void> {
  return open(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
}

function carNavigationPage(): string {
  const { appStoreId, androidPackage } = chain.carNavigation;
  const onApple = Platform.OS === 'web' ? /iPhone|iPad|Mac/.test(navigator.userAgent) : Platform.OS === 'ios';
  return onApple
    ? `https://apps.apple.com/jp/app/id${appStoreId}`
    : `https://play.google.com/store/apps/details?id=${androidPackage}`;
}

/** Hands the store to the companion app, or opens that app's store page when it is not installed. */
export async function sendToCarNavigation(store: Store, title: string): Promise<void> {
  const { scheme, link, appName } = chain.carNavigation;
  const values: Record<string, string | number> = {
    lat: store.lat,
    lng: store.lng,
    appName,
    title,
    tel: dialledNumber(store.phone),
  };
  const filled = link.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
  const url = `${scheme}://${filled}`;
  // A browser says yes to every scheme.
  const installed = Platform.OS !== 'web' && (await canOpenURL(url).catch(() => false));
  await open(installed ? url : carNavigationPage());
}
