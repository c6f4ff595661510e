import { defineConfig } from "@playwright/test";
import which from "which";
import { API_PORT, PREVIEW_PORT } from "./e2e/support/ports";

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: "e2e",
  // Tests share one server, and some change its prices and videos.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: which.sync(String(process.env.CHROMIUM_PATH ?? "chromium")),
      // No test may depend on, or reach, an outside host.
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1"],
    },
  },
  projects: [
    { name: "acceptance", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "capture-screenshots.ts", use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      cwd: "server",
      command: "node --import tsx dev/main.ts --temporary-database",
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: {
        PORT: String(API_PORT),
        PREVIEW_URL,
        DEV_HOST: "127.0.0.1",
        // Each test sends its own X-Forwarded-For, and so has its own rate limits.
        TRUSTED_PROXY_COUNT: "1",
        TRENDING_CACHE_TTL_MS: "0",
      },
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
    { command: `npm run serve:preview -- --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
});
