const untranspiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "intl-pluralrules",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  testPathIgnorePatterns: ["\\.node\\.test\\.ts$"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        configFile: require.resolve("./babel.config.js"),
        caller: { name: "metro", bundler: "metro", platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
});

const { testEnvironment, transform, transformIgnorePatterns } = require("../jest.config");

/** Components run under both phone presets. `*.node.test.ts` runs once, in plain Node, and may start the real server. */
module.exports = {
  // With a cold cache, the first render compiles much of React Native.
  testTimeout: 120_000,
  projects: [
    project("ios"),
    project("android"),
    {
      displayName: "node",
      rootDir: __dirname,
      testEnvironment,
      transform,
      transformIgnorePatterns,
      testMatch: ["**/__tests__/**/*.node.test.ts"],
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    },
  ],
};
