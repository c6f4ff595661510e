import { expect, it } from "vitest";
import { createGoogleClient } from "../../src/google/google-client.js";
import { serviceAccountFileSchema } from "../../src/google/service-account.js";
import { startGoogleStandIn } from "./google-stand-in.js";

const replyOk = (_request, response) => response.json({ ok: true });

async function startClient(api, options = {}) {
  const google = await startGoogleStandIn("test-scope", api);
  const account = serviceAccountFileSchema.parse(google.serviceAccountFile);
  const client = createGoogleClient(account, {
    scope: "test-scope",
    timeoutMs: 30_000,
    ...options,
  });
  return { google, sendRequest: () => client.request("GET", `${google.origin}/resource`) };
}

it("authorizes a request with the service account", async () => {
  const { sendRequest } = await startClient(replyOk);

  expect((await sendRequest()).data).toEqual({ ok: true });
});

it("shares one access token between concurrent and later requests", async () => {
  const { google, sendRequest } = await startClient(replyOk);

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
  await sendRequest();

  expect(google.assertions).toHaveLength(1);
});

it("rejects with Google's reason when authorization is refused", async () => {
  const { sendRequest } = await startClient(replyOk, { scope: "other-scope" });

  await expect(sendRequest()).rejects.toThrow("invalid_scope");
});

it("times out on a response body that never ends", async () => {
  const replyPartially = (_request, response) => response.type("json").write("{");
  const { sendRequest } = await startClient(replyPartially, { timeoutMs: 300 });

  await expect(sendRequest()).rejects.toThrow("timed out");
});
