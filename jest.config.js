const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "standard-navigation",
  "color",
  "d3-",
  "internmap",
  "@exodus/bytes",
  "ensure-string",
];

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
};

const screenOptions = {
  ...sharedOptions,
  setupFilesAfterEnv: ["<rootDir>/test/support/setup-screen-tests.ts"],
};

module.exports = {
  // The first test of a run pays for a cold transform cache.
  testTimeout: 400_000,
  maxWorkers: "100%",
  // With Node's --expose-gc, this collects garbage after each file. Otherwise a worker accumulates
  // copies of the app, and releasing their memory takes longer than Jest's 500 ms exit timeout.
  logHeapUsage: true,
  testSequencer: "<rootDir>/test/support/screen-first-sequencer.js",
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testEnvironment: "node",
      transform: { "\\.m?[jt]sx?$": "babel-jest" },
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup-logic-tests.ts"],
    },
    {
      ...screenOptions,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/test/**/*.test.tsx", "!**/*.android.test.tsx"],
    },
    {
      ...screenOptions,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: [
        "<rootDir>/test/acceptance/**/*.test.tsx",
        "<rootDir>/test/**/*.android.test.tsx",
      ],
    },
  ],
};
