const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@ronradtke',
  'make-plural',
  'sentry-expo',
  '@sentry/react-native',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/hermes.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.js'],
    transform: {
      // Jest loads modules with require, those behind `import()` included.
      '\\.[jt]sx?$': [
        transformer,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
