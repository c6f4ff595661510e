const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig } = require("eslint/config");
const tseslint = require("typescript-eslint");

const PRODUCTION_PATHS = [
  "./index.ts",
  "./app",
  "./components",
  "./constants",
  "./hooks",
  "./lib",
  "./modules",
  "./services",
];

const importZones = [
  {
    target: ".",
    from: "./server",
    message: "The app knows the server through lib/api/generated.ts.",
  },
  {
    target: PRODUCTION_PATHS,
    from: ["./dev", "./tests", "./e2e"],
    message: "Production code must not import stand-ins or tests.",
  },
  { target: "./components", from: "./app" },
  { target: "./hooks", from: ["./app", "./components"] },
  { target: ["./lib", "./services"], from: ["./app", "./components", "./hooks"] },
];

const missingIntlApis = [
  "RelativeTimeFormat",
  "PluralRules",
  "ListFormat",
  "Locale",
  "Segmenter",
].map((property) => ({
  object: "Intl",
  property,
  message: "Hermes does not implement it.",
}));

module.exports = defineConfig(
  {
    ignores: [
      "server",
      "**/dist",
      "ios",
      "android",
      "**/.expo",
      "test-results",
      "lib/api/generated.ts",
    ],
  },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-nested-ternary": "error",
      "no-restricted-properties": ["error", ...missingIntlApis],
    },
  },
  {
    // Tests carry no type annotations, and a Jest mock factory can load modules only by require.
    files: ["tests/**", "e2e/**"],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  prettierConfig,
  { rules: { curly: ["error", "multi-line"] } },
);
