import { expect, it } from "vitest";
import { appIdentityConfigSchema } from "../../src/app-identity.js";
import { loadConfig } from "../../src/config.js";

function loadAppIdentity(environment) {
  return loadConfig({ appIdentity: appIdentityConfigSchema }, environment).appIdentity;
}

it("requires no variable", () => {
  expect(loadAppIdentity({})).toEqual({
    applicationId: "app.dewly.mobile",
    androidCertificateFingerprints: [],
  });
});

it("trims and upper-cases fingerprints", () => {
  const environment = { ANDROID_CERTIFICATE_FINGERPRINTS: ` ${"ab:".repeat(31)}cd ` };

  expect(loadAppIdentity(environment).androidCertificateFingerprints).toEqual([
    `${"AB:".repeat(31)}CD`,
  ]);
});

it("rejects a SHA-1 fingerprint", () => {
  const environment = { ANDROID_CERTIFICATE_FINGERPRINTS: `${"AB:".repeat(19)}CD` };

  expect(() => loadAppIdentity(environment)).toThrow("ANDROID_CERTIFICATE_FINGERPRINTS: must be");
});
