// Jest's view of the libraries, with the same imports left empty as in a build.
const resolve = require('@react-native/jest-preset/jest/resolver');
const { isUnusedImport } = require('../unusedImports');

module.exports = (name, options) =>
  isUnusedImport(options.basedir, name)
    ? require.resolve('metro-runtime/modules/empty-module')
    : resolve(name, options);
