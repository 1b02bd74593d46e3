import { openBrowserAsync } from 'expo-web-browser';
import { i18n } from '@/locales/i18n';
import { showToast } from './toast';

export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(() => showToast(i18n.t('more.cannotOpen')));
}
