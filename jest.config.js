// Jest runs the tests that need React Native (*.test.tsx). Vitest runs the rest (*.test.ts).
const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "firebase",
  "@firebase",
  "p-timeout",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile"],
    testMatch: ["**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/apps/mobile/$1",
      "^@(dev|test)/(.*)$": "<rootDir>/$1/$2",
    },
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // On a cold cache, the first test that renders the app waits for Babel to compile it.
  testTimeout: 600_000,
  workerIdleMemoryLimit: "1500MB",
};
