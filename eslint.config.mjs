import { globSync } from 'node:fs';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE_DIRECTORY = 'packages/app/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A module imports only from the layers below its own. Modules in one layer do not import each other.
const LAYERS = [
  ['App.tsx'],
  ['navigation', 'native'],
  globSync('features/*', { cwd: `${import.meta.dirname}/${SOURCE_DIRECTORY}` }),
  ['editors'],
  ['api', 'ui'],
  ['state'],
  ['services'],
  ['generated'],
].map((layer) => layer.map((name) => `${SOURCE_DIRECTORY}/${name}`));

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((target) => ({
    target,
    from: ['packages/app/dev', ...LAYERS.slice(0, layerIndex + 1).flat()].filter((source) => source !== target),
    message: 'Imports must point to a lower layer; see LAYERS in eslint.config.mjs.',
  })),
);

export default defineConfig(
  globalIgnores(['**/build/', '.dev/', 'server/', `${SOURCE_DIRECTORY}/generated/`]),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // React Navigation's route types are declared in a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['packages/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })] },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams', 'crypto', 'Buffer', 'Intl', 'window', 'document'].map((name) => ({
          name,
          message: 'It is missing or incomplete in React Native.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(> JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
          message:
            'Set keyboardShouldPersistTaps="handled". By default, a tap on any descendant, even in a Sheet, only closes the keyboard.',
        },
      ],
    },
  },
  {
    files: ['packages/app/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
);
