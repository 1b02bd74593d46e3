// The native side of each library, replaced by its own shipped mock wherever there is one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => require('react-native').ScrollView,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: require('./phone').phone.languageTag }],
}));
jest.mock('expo-secure-store', () => {
  const { phone } = require('./phone');
  return {
    getItemAsync: async (key) => phone.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void phone.keychain.set(key, value),
    deleteItemAsync: async (key) => void phone.keychain.delete(key),
  };
});
jest.mock('expo-brightness', () => {
  const { phone } = require('./phone');
  const { Platform } = require('react-native');
  return {
    getBrightnessAsync: async () => phone.brightness,
    setBrightnessAsync: async (level) => {
      phone.brightness = level;
      phone.brightnessPinned = Platform.OS === 'android';
    },
    restoreSystemBrightnessAsync: async () => {
      if (Platform.OS === 'android')
        Object.assign(phone, { brightness: phone.systemBrightness, brightnessPinned: false });
    },
  };
});
jest.mock('expo-keep-awake', () => {
  const { phone } = require('./phone');
  return {
    activateKeepAwakeAsync: async (tag) => void phone.awakeTags.add(tag),
    deactivateKeepAwake: async (tag) => void phone.awakeTags.delete(tag),
  };
});
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('@/services/push', () => require('./localPush'));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));
