const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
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
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

/** Packages that ship ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['unit', 'rules', 'server'].map(name => ({
      ...nodeProject,
      displayName: name,
      roots: ['<rootDir>/test'],
      testMatch: [`**/test/${name}/**/*.test.ts`],
    })),
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/test/screens/**/*.test.ts?(x)'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
};
