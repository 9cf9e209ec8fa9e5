// prettier-ignore
const UNTRANSPILED_PACKAGES = [
  "react-native", "@react-native", "expo", "@expo", "standard-navigation", "heroui-native",
  "uniwind", "@shopify/flash-list", "@gorhom", "ky", "p-queue", "p-timeout",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/native/*.test.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup/native-modules.ts"],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // Metro uses these packages' sources. The worklets of their CommonJS builds do not run.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  // With a cold cache, the first screen test also transforms React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["<rootDir>/{src,dev,scripts}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/native/"],
      setupFiles: ["<rootDir>/test/setup/fast-check.ts"],
      restoreMocks: true,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
