import { expect, it, vi } from "vitest";
import { loadConfig } from "../../src/config.js";
import { pushConfigSchema } from "../../src/notifications/config.js";
import { createPushSender } from "../../src/notifications/create-push-sender.js";
import { writeCredentialFile } from "../google/credential-files.js";

function loadPushConfig(environment) {
  return loadConfig({ push: pushConfigSchema }, environment).push;
}

it("names every variable that an incomplete APNs group lacks", () => {
  expect(() => loadPushConfig({ APNS_KEY_ID: "KEY1234567" })).toThrow(
    "APNS_KEY_FILE: is required\n  APPLE_TEAM_ID: is required",
  );
});

it("accepts APPLE_TEAM_ID without an APNs key", () => {
  expect(loadPushConfig({ APPLE_TEAM_ID: "TEAM123456" }).apns).toBeUndefined();
});

it("reports an invalid key file without quoting it", () => {
  const environment = { FCM_SERVICE_ACCOUNT_FILE: writeCredentialFile("secret key material") };

  expect(() => loadPushConfig(environment)).toThrow(
    /FCM_SERVICE_ACCOUNT_FILE: must be the path of a service account's JSON key that this process can read$/,
  );
});

it("logs each platform without credentials at start-up", () => {
  const logger = { warn: vi.fn() };

  createPushSender({ logger }, loadPushConfig({}));

  expect(logger.warn.mock.calls.flat()).toEqual([
    "APNS_KEY_FILE is not set: pushes to iOS will fail",
    "FCM_SERVICE_ACCOUNT_FILE is not set: pushes to Android will fail",
  ]);
});

it.each(["ios", "android"])("rejects a push to %s without credentials", async (platform) => {
  const sender = createPushSender({ logger: { warn: vi.fn() } }, loadPushConfig({}));

  expect((await sender.send({ token: "a1b2", platform }, {})).status).toBe("rejected");
});
