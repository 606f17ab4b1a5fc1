const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const forbidImports = (files, group, message) => ({
  files,
  ignores: ["**/__tests__/**"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.cache/", "**/.expo/", "test-results/", "data/", "demo-data/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "{.,mobile}/tsconfig.json" } } },
    // These parse every imported package to repeat what tsc already checks.
    rules: {
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**", "e2e/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    files: ["server/**", "bench/**", "scripts/**", "e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "expo/no-env-var-destructuring": "off" },
  },
  forbidImports(["contract/**"], ["**/server/**", "**/mobile/**"], "The contract depends on neither side."),
  forbidImports(["server/**"], ["**/mobile/**"], "Share code with the app through the contract."),
  forbidImports(["mobile/**"], ["**/server/**"], "Share code with the server through the contract."),
]);
