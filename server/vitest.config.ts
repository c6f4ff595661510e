import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: ["test/support/global-setup.ts"],
    setupFiles: ["test/support/property-test-setup.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a pool of 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
