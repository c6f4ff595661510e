import { describe, expect, it } from "vitest";
import { PLAY_FINGERPRINT, UPLOAD_FINGERPRINT } from "../passkeys/passkey-api.js";
import { createPagesApi } from "./pages-api.js";

const api = createPagesApi();

describe.each(["/terms", "/privacy"])("GET %s", (path) => {
  it("links to the documents that YouTube's API policy requires", async () => {
    const { text } = await api.get(path);

    expect(text).toContain('href="https://www.youtube.com/t/terms"');
    expect(text).toContain('href="https://policies.google.com/privacy"');
  });

  it("derives the operator and contact from PUBLIC_URL by default", async () => {
    const { text } = await api.get(path);

    expect(text).toContain("the operator of dewly.example");
    expect(text).toContain("mailto:support@dewly.example");
  });

  it("names the configured operator and contact", async () => {
    const environment = { OPERATOR_NAME: "Dew & Co", CONTACT_EMAIL: "legal@dew.example" };

    const { text } = await createPagesApi(environment).get(path);

    expect(text).toContain("Dew &amp; Co");
    expect(text).toContain("mailto:legal@dew.example");
  });
});

describe("assets", () => {
  it.each([
    ["/assets/theme.css", "text/css"],
    ["/assets/app-icon.png", "image/png"],
    ["/fonts/dm-sans/index.css", "text/css"],
    ["/fonts/fraunces/index.css", "text/css"],
  ])("serves %s", async (path, expectedType) => {
    expect((await api.get(path)).type).toBe(expectedType);
  });
});

describe("association files", () => {
  it("gives the iOS app passkeys and share links", async () => {
    const response = await api.get("/.well-known/apple-app-site-association");

    expect(response.body).toEqual({
      webcredentials: { apps: ["A1B2C3D4E5.app.dewly.mobile"] },
      applinks: {
        details: [{ appIDs: ["A1B2C3D4E5.app.dewly.mobile"], components: [{ "/": "/share/*" }] }],
      },
    });
  });

  it("gives both Android signing certificates passkeys and links", async () => {
    const response = await api.get("/.well-known/assetlinks.json");

    expect(response.body).toEqual([
      {
        relation: [
          "delegate_permission/common.get_login_creds",
          "delegate_permission/common.handle_all_urls",
        ],
        target: {
          namespace: "android_app",
          package_name: "app.dewly.mobile",
          sha256_cert_fingerprints: [UPLOAD_FINGERPRINT, PLAY_FINGERPRINT],
        },
      },
    ]);
  });
});
