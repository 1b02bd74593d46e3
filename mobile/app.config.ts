// Lets this file import the TypeScript files below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { chain } from './constants/chain';
import { FONT_FAMILY } from './constants/font';
import { permissionTexts } from './locales/permissionTexts';
import { version } from './package.json';
import { withLinkQueries } from './plugins/withLinkQueries';

const { GOOGLE_MAPS_ANDROID_KEY, WEB_BASE_PATH } = process.env as Record<string, string | undefined>;

const FONTS = '../node_modules/@expo-google-fonts/zen-kaku-gothic-new';
const fontDefinitions = [
  { path: `${FONTS}/400Regular/ZenKakuGothicNew_400Regular.ttf`, weight: 400 },
  { path: `${FONTS}/700Bold/ZenKakuGothicNew_700Bold.ttf`, weight: 700 },
];

function nativeTexts(language: 'ja' | 'en'): Record<'ios' | 'android', Record<string, string>> {
  return {
    ios: {
      CFBundleDisplayName: chain.name[language],
      NSLocationWhenInUseUsageDescription: permissionTexts.location[language],
      NSPhotoLibraryAddUsageDescription: permissionTexts.savePhotos[language],
    },
    android: { app_name: chain.name[language] },
  };
}

const config: ExpoConfig = {
  name: chain.name.ja,
  slug: 'restaurant-coupon',
  version,
  scheme: chain.scheme,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ja: nativeTexts('ja'), en: nativeTexts('en') },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: chain.iosBundleId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'ja', CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: chain.androidPackage,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: chain.colors.primary },
    // A backup would carry the device id and a member's cached data to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'ja', themeColor: chain.colors.primary },
  experiments: { baseUrl: WEB_BASE_PATH },
  extra: { hasAndroidMapKey: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    [
      'expo-font',
      {
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions }] },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.location.ja,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionTexts.savePhotos.ja,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: chain.colors.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 96, backgroundColor: '#FFFFFF' }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
};

export default withLinkQueries(config, ['tel', chain.carNavigation.scheme]);
