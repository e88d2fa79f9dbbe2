// The lake's times must not depend on the phone's zone, so tests run in a distant one.
process.env.TZ = "Asia/Tokyo";

const SOURCE_PATTERN = "\\.[jt]sx?$";
const ES_MODULE_PACKAGES = "d3-|internmap|supercluster|kdbush|fast-check|pure-rand|quick-lru";

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/tests"],
    testMatch,
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/setup.ts",
      "<rootDir>/tests/support/hideUnfocusedTabs.tsx",
    ],
    transform: { "\\.mjs$": preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    moduleNameMapper: {
      "^@/assets/(.*)$": "<rootDir>/assets/$1",
      "^@/(.*)$": "<rootDir>/src/$1",
      // The Node build of axios sends real HTTP requests to the API stub.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  // The first screen test transforms React Native, which takes minutes without a cache.
  testTimeout: 300_000,
  projects: [
    createProject("ios", ["**/*.test.{ts,tsx}"]),
    // Pure logic (*.test.ts) does not depend on the platform, so it runs once.
    createProject("android", ["**/*.test.tsx", "**/services/**/*.test.ts"]),
  ],
};
