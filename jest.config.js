const expoPreset = require("jest-expo/jest-preset")

// Jest must transform these packages, which are published as ES modules or contain JSX.
const COMMONJS_DEPENDENCY_PATTERN = "/node_modules/(?!(any-ascii|nativewind|p-timeout|p-wait-for)/)"

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev", "<rootDir>/simulation"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/setup/empty-stylesheet.js",
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
}

/** @type {import("jest").Config} */
module.exports = {
  // On a cold cache, the first screen test of a file also transforms every route.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["**/*.test.tsx", "<rootDir>/src/adapters/**/*.test.ts"],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("/node_modules/", COMMONJS_DEPENDENCY_PATTERN),
      ),
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setup/native.js"],
    },
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      transformIgnorePatterns: [COMMONJS_DEPENDENCY_PATTERN],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/adapters/"],
    },
  ],
}
