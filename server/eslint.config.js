import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const developmentImports = {
  group: ["**/dev/**", "**/test/**", "**/bench/**"],
  message: "Production code must not import dev/, test/ or bench/.",
};

const inputOutputImports = {
  group: ["**/db/**", "drizzle-orm", "pg", "node:fs", "node:fs/*", "node:http*", "node:net"],
  message: "extraction/ is pure: no database, file or network access.",
};

export default defineConfig(
  { ignores: ["dist"] },
  js.configs.recommended,
  {
    files: ["**/*.ts"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["src/**/*.ts"],
    rules: { "no-restricted-imports": ["error", { patterns: [developmentImports] }] },
  },
  {
    files: ["src/extraction/**/*.ts"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [developmentImports, inputOutputImports] }],
    },
  },
  {
    // Tests carry no type annotations, and supertest types every response body as `any`.
    files: ["test/**/*.ts"],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
);
