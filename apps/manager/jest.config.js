// Dependencies that ship only as ES modules or as React Native source.
const UNBUILT =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|@hookform';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/device.js'],
  setupFilesAfterEnv: ['<rootDir>/test/each-test.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT})`, '/node_modules/react-native-reanimated/plugin/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest has no XMLHttpRequest, so calls reach the server through axios's Node build.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/start-server.mjs',
  globalTeardown: '<rootDir>/test/stop-server.mjs',
  testTimeout: 60_000,
};
