/** Dependencies that ship only ES modules, which Jest must compile to CommonJS. */
const NODE_ESM_PACKAGES = ['jose'];
const MOBILE_ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@legendapp',
  'lucide-react-native',
  'standard-navigation',
  'tinybase',
  'd3-',
  'internmap',
  ...NODE_ESM_PACKAGES,
];

function createMobileProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${MOBILE_ESM_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,apps/server,scripts,test}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!${NODE_ESM_PACKAGES.join('|')})`],
    },
    createMobileProject('ios', 'ios', ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}']),
    createMobileProject('android', 'android', ['<rootDir>/apps/mobile/test/acceptance/*.test.tsx']),
    createMobileProject('integration', 'ios', ['<rootDir>/test/**/*.test.tsx']),
  ],
};
