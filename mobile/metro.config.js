const { getDefaultConfig } = require('expo/metro-config');

// The app draws its own tabs, so Android needs neither the native tabs' icons nor their 1 MB font.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a launch runs only what the coupon list needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// As escapes, Japanese text would take twice the room.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
