// A zone far from Japan exposes any use of the phone's own time.
process.env.TZ = 'America/Los_Angeles';
process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

const PUBLISHED_UNCOMPILED = ['@shopify/flash-list', '@gorhom', 'supercluster', 'kdbush'];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [compiledPackages, ...otherIgnored] = preset.transformIgnorePatterns;
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [transformer, { ...options, configFile: `${__dirname}/babel.config.js` }],
    },
    transformIgnorePatterns: [
      compiledPackages.replace('(?!(', `(?!(${PUBLISHED_UNCOMPILED.join('|')}|`),
      ...otherIgnored,
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/testing/nativeModules.ts', '<rootDir>/testing/freshPhone.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
