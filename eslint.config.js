const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The layers of src/. A layer imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NON_SOURCE_IMPORTS = {
  regex: '^(@test/|(\\.\\./)+(dev|test|server)/)',
  message: 'src/ must not import from dev/, test/ or server/.',
};
const BARREL_IMPORTS = {
  regex: '^(tamagui|lucide-react-native)$',
  allowTypeImports: true,
  message: 'This barrel enlarges the phone bundle; import the individual package or icon.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NON_SOURCE_IMPORTS, BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    regex: `^(@/|(\\.\\./)+)${higherLayer}/(?!api-types$)`,
    message: `Imports go one way: ${LAYERS.join(' → ')}.`,
  }));
  return restrictImports([`src/${layer}/**/*.{ts,tsx}`], patterns);
}

module.exports = defineConfig(
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/', 'playwright-report/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The compiler already resolves every import and export.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // Module augmentation needs interfaces.
    files: ['**/*.d.ts', '**/*.generated.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  restrictImports(['src/**/*.{ts,tsx}'], []),
  LAYERS.map(restrictLayer),
);
