/** Imports that libraries make and this app never runs, by the library that makes them. */
const UNUSED = {
  // Messages in other languages (the schemas name their own errors), and tools that convert schemas.
  zod: /\/(locales\/index|compile|serialize|deserialize|from-json-schema)\.c?js$/,
  // Components that put markup inside a translation.
  'react-i18next': /^\.\/(Icu)?Trans(WithoutContext)?\.js$/,
  // Encryption. Only random bytes are used.
  'expo-crypto': /^\.\/aes$/,
  // Android's native toolbars, and its tab icons with their 1 MB font.
  'expo-router': /^(@expo\/ui\/jetpack-compose|expo-symbols)$/,
  // Components that only the browser build's index of everything asks for. A direct import still works.
  'react-native-web':
    /^\.\/(components\/Animated\w+List|exports\/(\w+List|Touchable\w*|Button|CheckBox|Picker|ProgressBar|Switch|PanResponder))$/,
  // Ready-made entering, exiting and layout animations, such as FadeIn.
  'react-native-reanimated': /^\.\/default(Animations|Transitions)$/,
  // A CSS engine, needed only for a logo inside a QR code.
  'react-native-qrcode-svg': /^react-native-svg\/css$/,
};

/** Whether an import from this file or folder is left empty. Metro and Jest both ask, so the tests prove it. */
function isUnusedImport(from, name) {
  const library = /.*node_modules[\\/]([^\\/]+)/.exec(from)?.[1];
  return UNUSED[library]?.test(name) ?? false;
}

module.exports = { isUnusedImport };
