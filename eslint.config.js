import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const DEV_AND_TEST_IMPORTS = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Production source must not import from dev/, test/ or bench/.',
};

const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\..*/native/',
  message:
    'Only the phone entries import src/native/. Use useAppDependencies instead.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-device-info',
    'react-native-gifted-charts',
    'react-native-linear-gradient',
    'react-native-maps',
    'react-native-sensitive-info',
    'react-native-vision-camera*',
  ],
  message: 'Only src/native/ imports native-only libraries.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['**/dist/', 'packages/mobile/{android,ios,vendor}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: ['**/__tests__/**', 'packages/*/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['packages/*/src/**', 'packages/mobile/index.js'],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(DEV_AND_TEST_IMPORTS),
  },
  {
    files: ['packages/mobile/src/**', 'packages/mobile/App.tsx'],
    ignores: ['**/__tests__/**', 'packages/mobile/src/native/**'],
    rules: restrictImports(
      DEV_AND_TEST_IMPORTS,
      NATIVE_ADAPTER_IMPORTS,
      NATIVE_LIBRARY_IMPORTS
    ),
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map(name => ({
          name,
          allowTypeImports: true,
          message:
            'Import the subpath. Metro bundles everything that the barrel exports.',
        })),
      ],
    },
  },
  {
    files: ['packages/mobile/*.config.js', 'packages/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['packages/server/public/**'],
    languageOptions: { globals: { ...globals.browser, L: 'readonly' } },
  }
);
