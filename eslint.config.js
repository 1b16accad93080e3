const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'This directory runs in plain Node and imports no React, React Native or Expo module.',
};

/** Forbids imports from `directories`, and from dev/ and test/, in the product code of `files`. */
function restrictImports(files, directories, ...otherPatterns) {
  const layerPattern = {
    regex: `^\\..*/(${[...directories, 'dev', 'test'].join('|')})/`,
    message: 'Imports run one way; see docs/architecture.md.',
  };
  return {
    files,
    ignores: ['**/*.test.js', '**/*.test.*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, ...otherPatterns] }] },
  };
}

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'contexts', 'widgets'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Node's ES module loader, which runs the domain and the benchmarks, needs file extensions.
      'import/extensions': ['error', 'ignorePackages'],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.js', 'App.js', 'src/**'], []),
  restrictImports(['src/{components,hooks,contexts,widgets}/**'], ['screens']),
  restrictImports(['src/services/**'], ['screens', 'navigation', 'components', 'contexts']),
  restrictImports(
    ['src/{serialization,i18n}/**', 'src/services/storage/**'],
    UI_DIRECTORIES,
    FRAMEWORK_IMPORTS,
  ),
  restrictImports(
    ['src/domain/**'],
    [...UI_DIRECTORIES, 'services', 'serialization', 'i18n', 'constants'],
    FRAMEWORK_IMPORTS,
  ),
  {
    files: ['**/*.config.js', '{bench,e2e,plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', '**/*.test.*.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
]);
