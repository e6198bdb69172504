const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests)/',
  message: 'Only dev/ and tests/ import from dev/.',
};
const ZOD_4_IMPORTS = {
  regex: '^zod(?!/v3$)',
  message: "Import 'zod/v3'. Metro bundles every locale of the other entries, which adds 0.7 MB.",
};
const FIREBASE_IMPORTS = {
  regex: '^firebase(/|$)',
  allowTypeImports: true,
  message: 'Only src/lib/data imports firebase.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@react-native|firebase|zustand)',
  message: 'The functions share this code, so it stays pure.',
};

/** From the top down. A directory may import from its own layer and from those below it. */
const LAYERS = [
  ['components'],
  ['lib/hooks', 'lib/session', 'lib/stores'],
  ['lib/outbox', 'lib/export', 'lib/data', 'lib/device', 'lib/services'],
  ['lib/domain'],
  ['lib/schemas'],
];
const PURE_DIRECTORIES = ['lib/domain', 'lib/schemas'];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ZOD_4_IMPORTS, ...patterns] },
      ],
    },
  };
}

const layerConfigs = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) =>
    restrictImports(
      [`src/${directory}/**`],
      [
        ...LAYERS.slice(0, layerIndex)
          .flat()
          .map((upper) => ({
            regex: `^@/${upper}/`,
            message: 'Imports run from upper layers to lower ones.',
          })),
        ...(directory === 'lib/data' ? [] : [FIREBASE_IMPORTS]),
        ...(PURE_DIRECTORIES.includes(directory) ? [PLATFORM_IMPORTS] : []),
      ],
    ),
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.dev-data/', '.test-output/', 'dev/public/']),
  expoConfig,
  typescriptEslint.configs.recommended,
  prettierConfig,
  {
    // The type checker covers these, and they parse every dependency to do it.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.ttf$'] }],
    },
  },
  {
    // Tool configs are CommonJS, and a `jest.mock` factory can only use `require`.
    files: ['**/*.config.js', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.ts', 'app/**', 'src/**', 'functions/**'], [FIREBASE_IMPORTS]),
  layerConfigs,
]);
