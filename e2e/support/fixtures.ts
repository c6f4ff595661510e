import { randomBytes } from "node:crypto";
import { test as baseTest } from "@playwright/test";
import { Backend } from "./backend";

export const test = baseTest.extend({
  // 2001:db8::/32 is reserved for examples.
  extraHTTPHeaders: async ({}, provide) => {
    await provide({ "X-Forwarded-For": `2001:db8:${randomBytes(2).toString("hex")}::1` });
  },
  backend: async ({ request }, provide, { config }) => {
    await provide(new Backend(request, config.metadata.apiPort));
  },
  page: async ({ page }, provide, { config }) => {
    await page.addInitScript(
      (apiPort) => localStorage.setItem("dewly.dev.api-port", apiPort),
      config.metadata.apiPort,
    );
    await provide(page);
  },
});
