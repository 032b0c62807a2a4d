const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "sonner-native",
  "lucide-react-native",
  "d3-",
  "internmap",
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: { "\\.css$": "<rootDir>/__tests__/support/emptyModule.js" },
    modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.js"],
  };
}

module.exports = {
  // The first screen test in a file loads and, on a cold cache, compiles the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    createProject("android", ["<rootDir>/__tests__/**/*.test.js"]),
    createProject("ios", ["<rootDir>/__tests__/{acceptance,services}/**/*.test.js"]),
  ],
};
