const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/eachTest.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${NEEDS_BABEL.join('|')}))`],
  moduleNameMapper: {
    // The tests reach a real server, which needs Node's own HTTP.
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    '^expo/fetch$': '<rootDir>/testing/nodeFetch.ts',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/startServer.js',
  globalTeardown: '<rootDir>/testing/stopServer.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
