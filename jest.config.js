const ESM_PACKAGES = ["ky", "p-queue", "p-timeout"];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
  restoreMocks: true,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["<rootDir>/{src,dev,scripts}/**/*.test.ts"],
      setupFiles: ["<rootDir>/test/setup/fast-check.ts"],
    },
  ],
};
