import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** For each directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['src', 'backend', 'dev'],
  backend: ['src', 'dev'],
  src: ['backend', 'dev'],
  'src/theme': ['src/components', 'src/features', 'src/scenes'],
  'src/i18n': ['src/components', 'src/features', 'src/scenes'],
  'src/components': [
    'src/data',
    'src/features',
    'src/navigation',
    'src/scenes',
    'src/services',
  ],
  'src/services': ['src/components', 'src/data', 'src/features', 'src/scenes'],
  'src/data': ['src/components', 'src/features', 'src/scenes'],
  'src/features': ['src/components', 'src/scenes', 'src/services/native'],
  'src/scenes': ['src/data', 'src/services/native'],
};

/** Libraries that need a device. Only src/services/native imports them. */
const DEVICE_LIBRARIES = [
  '@bugsnag/react-native',
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
  'react-native-wear-connectivity',
];

export default defineConfig(
  globalIgnores(['**/build/', '**/dist/', 'test-results/', 'screenshots/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{domain,backend,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({
            target,
            from,
          })),
        },
      ],
    },
  },
  {
    files: ['{domain,backend,src,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['src/services/native/**'],
    rules: {'no-restricted-imports': ['error', ...DEVICE_LIBRARIES]},
  },
  {
    files: ['{domain,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'Buffer',
        'process',
        'structuredClone',
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
