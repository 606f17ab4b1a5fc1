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
  // Published as ES modules only.
  transformIgnorePatterns: ["/node_modules/(?!(eld|iconv-lite)/)"],
  testTimeout: 30_000,
};
