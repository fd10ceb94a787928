// Both lists hold prefixes of package names.
const FLOW_PACKAGES = ['react-native/', '@react-native'];
const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
  'uqr',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [transformer, babelOptions] = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  // Screens load lazily, and Jest has no dynamic import of its own.
  const babelTransformation = [
    transformer,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, engine: 'hermes' },
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testEnvironment: '<rootDir>/testing/backend-environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/testing/configure-tests.ts',
      '<rootDir>/testing/native-module-mocks.ts',
    ],
    transform: {
      [`/node_modules/(?!${FLOW_PACKAGES.join('|')}).+\\.m?[jt]sx?$`]: [
        '<rootDir>/testing/library-transformer.js',
        { platform },
      ],
      '\\.[jt]sx?$': babelTransformation,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/testing/.+\\.js$',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/testing/start-backend.js',
  globalTeardown: '<rootDir>/testing/stop-backend.js',
  maxWorkers: 2,
  testTimeout: 180_000,
};
