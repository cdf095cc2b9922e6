// West of UTC and with daylight saving time, so that a test fails if code reads a date as UTC.
process.env.TZ = "America/New_York";

const UNTRANSPILED_PACKAGES = "lucide-react-native|@gorhom";

function createProject(platform, testMatch) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    clearMocks: true,
    moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/mock-modules.ts"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/reset-state.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["<rootDir>/src/**/*.test.{ts,tsx}", "<rootDir>/*.test.ts"]),
    createProject("android", [
      "<rootDir>/src/device/**/*.test.{ts,tsx}",
      "<rootDir>/src/**/*.test.android.{ts,tsx}",
    ]),
  ],
};
