/** The server and contract suites. They use PostgreSQL instead of SQLite when TEST_DATABASE_URL is set. */
module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/contract", "<rootDir>/server", "<rootDir>/e2e"],
  testMatch: ["**/*.test.ts"],
  transform: {
    "\\.[jt]s$": [
      "ts-jest",
      {
        diagnostics: false,
        tsconfig: { isolatedModules: true, allowJs: true, module: "commonjs", target: "es2023" },
      },
    ],
  },
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/mobile/$1",
    // eld and iconv-lite are published as ES modules only.
    "^eld/extrasmall$": "<rootDir>/node_modules/eld/src/entries/static.extrasmall.js",
  },
  transformIgnorePatterns: ["/node_modules/(?!(eld|iconv-lite)/)"],
  testTimeout: 30_000,
};
