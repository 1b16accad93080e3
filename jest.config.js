const PLAIN_NODE_DIRECTORIES = [
  'src/domain',
  'src/i18n',
  'src/serialization',
  'src/services/storage',
  'plugins',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/environments/reactNative.js',
    testPathIgnorePatterns: ['node_modules', 'e2e', ...PLAIN_NODE_DIRECTORIES].map(
      (directory) => `<rootDir>/${directory}/`,
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupCommon.js', '<rootDir>/test/setupReactNative.js'],
  };
}

module.exports = {
  // The first test of a file also transforms and loads the screens that it opens.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/environments/node.js',
      testMatch: PLAIN_NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
      setupFilesAfterEnv: ['<rootDir>/test/setupCommon.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
