const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@rn-primitives",
  "lucide-react-native",
  "@shopify/flash-list",
  "@iconify-icons",
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    testEnvironment: "<rootDir>/test/app/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/app/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  globalSetup: "<rootDir>/test/app/global-setup.ts",
  globalTeardown: "<rootDir>/test/app/global-teardown.ts",
  maxWorkers: "100%",
  // The first test of a run also transforms every route.
  testTimeout: 120_000,
};
