const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  'gifted-charts-core',
  'lucide-react-native',
  'react-freeze',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/setup/resolver.js',
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/environment.ts'],
  };
}

// Assertions contain formatted dates and numbers. A process reads its locale at start-up, so this applies to the workers.
process.env.LC_ALL = 'en_US.UTF-8';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/setup/startServer.js',
  globalTeardown: '<rootDir>/test/setup/stopServer.js',
  testTimeout: 120_000,
  // Whole-app suites grow a worker's heap until it exits too slowly for Jest.
  // With this option, Jest also uses a worker for a single file or core.
  workerIdleMemoryLimit: '400MB',
};
