import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_LAYERS = [
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/services'],
];
const SERVER_LAYERS = [
  ['server/src/handlers'],
  ['server/src/services'],
  ['server/src/database'],
  ['server/src/gateways'],
];

const PHONE_ONLY_PACKAGES = [
  '@adrianso/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-camera-kit',
  'react-native-config',
  'react-native-localize',
  'react-native-maps',
  'react-native-video',
];

/** Forbids each layer to import the layers listed before it. */
function createLayerZones(layers) {
  return layers
    .slice(1)
    .map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
}

function restrictAppImports(packagePatterns) {
  const patterns = [
    { group: packagePatterns, message: 'Reach it through src/services.' },
    {
      group: ['zod', '**/contract', '**/contractSchemas'],
      allowTypeImports: true,
      message: 'zod must stay out of the app bundle.',
    },
  ];
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['android', 'ios', '**/build', '.runtime']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      // React Navigation's route types are declared by extending an interface in a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'domain', 'server', 'index.js'], from: ['dev', 'test', 'scripts'] },
            { target: 'scripts', from: ['dev', 'test'] },
            { target: ['domain', 'server'], from: 'src' },
            { target: ['domain', 'src'], from: 'server' },
            { target: 'dev', from: 'test' },
            ...createLayerZones(APP_LAYERS),
            ...createLayerZones(SERVER_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['src/**'], rules: restrictAppImports(['firebase/*', ...PHONE_ONLY_PACKAGES]) },
  { files: ['src/services/firebase/**'], rules: restrictAppImports(PHONE_ONLY_PACKAGES) },
  { files: ['src/services/device/**'], rules: restrictAppImports(['firebase/*']) },
  {
    files: ['server/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name="update"] > ObjectExpression:not(:nth-child(3))',
          message: 'Wrap the fields in encodeFields(), or instants are stored as numbers.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.{test,spec}.{ts,tsx}'],
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'assert*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
);
