import { randomBytes } from "node:crypto";
import { test as baseTest } from "@playwright/test";
import { Backend } from "./backend";
import { API_PORT } from "./ports";

export const test = baseTest.extend({
  extraHTTPHeaders: async ({ extraHTTPHeaders }, provide) => {
    // 2001:db8::/32 is reserved for examples.
    const clientAddress = `2001:db8:${randomBytes(2).toString("hex")}::1`;
    await provide({ ...extraHTTPHeaders, "X-Forwarded-For": clientAddress });
  },
  backend: async ({ request }, provide) => {
    await provide(new Backend(request));
  },
  page: async ({ page }, provide) => {
    await page.addInitScript((port) => localStorage.setItem("dewly.dev.api-port", port), API_PORT);
    await provide(page);
  },
});
