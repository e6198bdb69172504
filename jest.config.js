const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const PHONE_SUPPORT_DIRECTORY = '<rootDir>/tests/phones/support';

/** Packages that ship only ES modules or untranspiled source. */
const ES_MODULE_PACKAGES = [
  'exifreader',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'nanoid',
  'thumbhash',
  'jose',
];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'nativewind',
  'lucide-react-native',
  '@?firebase',
  '@shopify/flash-list',
  '@gorhom',
  'standard-navigation',
];

function createNodeProject(displayName, directory) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/tests/${directory}/**/*.test.ts`],
    moduleNameMapper,
    transform: {
      '\\.m?[jt]s$': [
        'babel-jest',
        {
          configFile: false,
          presets: [
            ['@babel/preset-env', { targets: { node: 'current' } }],
            '@babel/preset-typescript',
          ],
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

function createPhoneProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', platform },
      // Metro implements `import()` itself, so the Expo preset leaves it untransformed.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    globalSetup: `${PHONE_SUPPORT_DIRECTORY}/compileStyles.js`,
    moduleNameMapper: {
      'global\\.css$': `${PHONE_SUPPORT_DIRECTORY}/registerStyles.ts`,
      // As Metro resolves it. The worklets of its CommonJS build capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      ...moduleNameMapper,
    },
    // The first key replaces the preset's own.
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `node_modules/(?!${[...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...createNodeProject('unit', '{lib,theme}'),
      setupFiles: ['<rootDir>/tests/support/mockLocalization.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    ...['rules', 'functions', 'contracts', 'outbox', 'indexes', 'release'].map((name) =>
      createNodeProject(name, name),
    ),
  ],
};
