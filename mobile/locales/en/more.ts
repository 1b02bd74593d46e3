import type { more as japanese } from '../ja/more';
import type { Translation } from '../translation';

export const more: Translation<typeof japanese> = {
  title: 'More',
  wallpapers: 'Wallpapers',
  noWallpapers: 'No wallpapers yet',
  wallpaperGone: 'This wallpaper is no longer available',
  save: 'Save',
  saved: 'Wallpaper saved',
  saveFailed: 'Could not save. Check your signal and free space.',
  allowPhotos: 'Allow photo access to save',
  openSettings: 'Open settings',
  website: 'Website',
  cannotOpen: 'Could not open the page',
  notifications: 'Notifications',
  notificationsHint: 'Fairs and events',
  notificationsBlocked: 'Allow notifications in settings to get them',
  language: 'Language',
  followPhone: 'Same as the phone',
  ja: '日本語',
  en: 'English',
  terms: 'Terms',
  privacy: 'Privacy',
  credits: 'Data credits',
  mapCredit: 'Map in the browser: Natural Earth (public domain)',
  fontCredit: 'Typeface: Zen Kaku Gothic New (SIL Open Font License 1.1)',
  version: 'Version {{version}}',
};
