const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const DEVELOPMENT_CODE = ['**/dev/**', '**/test/**'];
const DEVICE_ADAPTERS = ['@/services/device', '@/services/device/*'];
const SCREENS = ['@/screens/*'];
const VIEWS = [...SCREENS, '@/components/*'];
const REACT_LAYERS = [...VIEWS, '@/hooks/*', '@/providers/*'];

function restrictImports(files, forbiddenImports) {
  const group = [...DEVELOPMENT_CODE, ...forbiddenImports];
  const message = 'Imports run one way; see docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation's types are registered by extending an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@assets/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  restrictImports(['index.tsx'], []),
  restrictImports(['src/**'], DEVICE_ADAPTERS),
  restrictImports(['src/components/**'], [...DEVICE_ADAPTERS, ...SCREENS]),
  restrictImports(['src/constants/**'], [...DEVICE_ADAPTERS, ...REACT_LAYERS, '@/stores/*']),
  restrictImports(['src/{hooks,providers}/**'], [...DEVICE_ADAPTERS, ...VIEWS]),
  restrictImports(['src/stores/**'], [...DEVICE_ADAPTERS, ...REACT_LAYERS]),
  restrictImports(['src/services/**'], [...REACT_LAYERS, '@/stores/*']),
  restrictImports(['src/lib/**'], ['@/*', 'react', 'react-*', 'expo', 'expo-*']),
]);
