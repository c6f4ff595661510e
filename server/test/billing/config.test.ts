import { expect, it, vi } from "vitest";
import { billingConfigSchema } from "../../src/billing/config.js";
import { createReceiptVerifier } from "../../src/billing/create-receipt-verifier.js";
import { loadConfig } from "../../src/config.js";

function loadBillingConfig(environment) {
  return loadConfig({ billing: billingConfigSchema }, environment).billing;
}

it("reports the problems of both stores in one error", () => {
  const environment = { APP_STORE_KEY_ID: "KEY1234567", PLAY_SERVICE_ACCOUNT_FILE: "missing.json" };

  expect(() => loadBillingConfig(environment)).toThrow(
    [
      "APP_STORE_KEY_FILE: is required",
      "APP_STORE_ISSUER_ID: is required",
      "APP_STORE_APPLE_ID: is required",
      "APP_STORE_ROOT_CERTIFICATE_FILE: is required",
      "PLAY_SERVICE_ACCOUNT_FILE: must be the path of a service account's JSON key",
    ].join("\n  "),
  );
});

it("logs each store without credentials at start-up", () => {
  const logger = { warn: vi.fn() };

  createReceiptVerifier({ logger }, loadBillingConfig({}));

  expect(logger.warn.mock.calls.flat()).toEqual([
    "APP_STORE_KEY_FILE is not set: App Store receipts will be refused",
    "PLAY_SERVICE_ACCOUNT_FILE is not set: Play receipts will be refused",
  ]);
});

it.each(["app_store", "play_store"])(
  "refuses a receipt of %s without credentials",
  async (store) => {
    const verifier = createReceiptVerifier({ logger: { warn: vi.fn() } }, loadBillingConfig({}));

    await expect(verifier.verifyReceipt(store, "receipt")).rejects.toMatchObject({
      code: "receipt_invalid",
    });
  },
);
