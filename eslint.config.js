import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', '**/jest.config.js', 'e2e/**'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx'];

const DEVELOPMENT_PACKAGES = ['dev-app', 'dev-server', 'e2e', 'benchmarks'];
const APPLICATION_PACKAGES = [...DEVELOPMENT_PACKAGES, 'mobile', 'server'];

// Jest runs on Node, which has all of these.
const MEMBERS_MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'crypto' },
  { property: 'formatRange' },
  { property: 'toSorted' },
].map((member) => ({ ...member, message: 'Hermes, the engine on phones, lacks it.' }));

/** Forbids the source in `directory` to import the given workspaces, sibling directories and libraries. */
function restrictImports(directory, { packages, directories = [], libraries = [] }) {
  const patterns = [
    ...packages.map((name) => `^@potluck/${name}(/|$)`),
    ...directories.map((name) => `^(\\.\\./)+${name}(/|$)`),
    ...libraries,
    '^(\\.\\./)+(apps|packages|dev|e2e|benchmarks|testing)/',
  ];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: patterns.map((regex) => ({
            regex,
            message: 'See "Layout" in docs/architecture.md.',
          })),
        },
      ],
    },
  };
}

function restrictServerImports(directory, directories) {
  return restrictImports(`apps/server/src${directory}`, {
    packages: [...DEVELOPMENT_PACKAGES, 'mobile'],
    directories,
  });
}

function restrictMobileImports(directory, directories, libraries = []) {
  return restrictImports(`apps/mobile/src${directory}`, {
    packages: [...DEVELOPMENT_PACKAGES, 'server'],
    directories,
    libraries,
  });
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', '**/playwright-report']),
  {
    files: ['apps/mobile/**', 'dev/app/**'].map((pattern) => `${pattern}/*.{js,ts,tsx}`),
    extends: [expoConfig],
    // The type checker covers these rules, at a fraction of their cost.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'id-denylist': ['error', 'want', 'wanted', 'got', 'thing', 'stuff', 'folder', 'pot'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: importPlugin.flatConfigs.recommended.plugins,
    settings: {
      'import/extensions': SOURCE_EXTENSIONS,
      'import/parsers': { '@typescript-eslint/parser': SOURCE_EXTENSIONS },
      'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TEST_FILES,
    // `jest.mock` factories need `require`, and Playwright fixtures need a destructuring pattern.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'dev/app/**', 'packages/**'].map(
      (pattern) => `${pattern}/*.{ts,tsx}`,
    ),
    ignores: [...TEST_FILES, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...MEMBERS_MISSING_IN_HERMES] },
  },

  restrictImports('packages/domain', { packages: [...APPLICATION_PACKAGES, 'contract', 'theme'] }),
  restrictImports('packages/{contract,theme}', { packages: APPLICATION_PACKAGES }),
  restrictServerImports('', []),
  restrictServerImports('/pages', ['build-server', 'adapters']),
  restrictServerImports('/features', ['build-server', 'pages', 'adapters']),
  restrictServerImports('/adapters', ['build-server', 'pages', 'features']),
  restrictServerImports('/infrastructure', ['build-server', 'pages', 'features', 'adapters']),
  restrictServerImports('/database', [
    'build-server',
    'pages',
    'features',
    'adapters',
    'infrastructure',
  ]),
  restrictMobileImports('', []),
  restrictMobileImports('/features', ['app']),
  restrictMobileImports('/sync', ['app', 'features', 'ui'], ['react-native', '^expo']),
  restrictMobileImports('/device', ['app', 'features', 'sync']),
  restrictMobileImports('/ui', ['app', 'features', 'sync', 'device']),
);
