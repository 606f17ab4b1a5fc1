/** The server and contract suites. They use PostgreSQL instead of SQLite when TEST_DATABASE_URL is set. */
module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/contract", "<rootDir>/server"],
  testMatch: ["**/__tests__/**/*.test.ts"],
  transform: {
    "\\.[jt]s$": [
      "ts-jest",
      {
        diagnostics: false,
        tsconfig: { isolatedModules: true, allowJs: true, module: "commonjs", target: "es2023" },
      },
    ],
  },
  // These are published as ES modules only.
  moduleNameMapper: { "^eld/extrasmall$": "<rootDir>/node_modules/eld/src/entries/static.extrasmall.js" },
  transformIgnorePatterns: ["/node_modules/(?!(eld|iconv-lite)/)"],
  testTimeout: 30_000,
};
