// These layers import no React Native module, so a second preset would run the same code again.
const PLATFORM_INDEPENDENT_PATHS = ['<rootDir>/src/lib/', '<rootDir>/src/services/'];

const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index',
      '\\.css$': '<rootDir>/test/empty-module.js',
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace(
        '(?!(',
        '(?!(heroui-native|uniwind|@gorhom|@shopify/flash-list|gifted-charts-core|lucide-react-native|uuid|',
      ),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

module.exports = {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: PLATFORM_INDEPENDENT_PATHS },
  ],
};
