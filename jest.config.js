/** Dependencies that ship only ES modules, which Jest must compile to CommonJS. */
const ESM_PACKAGES = ['jose', 'd3-', 'internmap', 'tinybase', 'lucide-react-native'];
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@legendapp',
  'standard-navigation',
];

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

function createMobileProject(platform, testPattern) {
  return {
    displayName: platform,
    testMatch: [testPattern],
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      // SWC is much faster than Babel, which only React Native code requires.
      [`/(packages/[^/]+/(src|test)/|node_modules/(${ESM_PACKAGES.join('|')})).*\\.m?[jt]s$`]:
        SWC_TRANSFORM,
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')})`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.ts'],
  };
}

module.exports = {
  // With an empty cache, a worker's first screen test also compiles React Native.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,apps/server,scripts}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': SWC_TRANSFORM },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    },
    createMobileProject('ios', '<rootDir>/{apps/mobile,test}/**/*.test.{ts,tsx}'),
    createMobileProject('android', '<rootDir>/apps/mobile/test/acceptance/*.test.tsx'),
  ],
};
