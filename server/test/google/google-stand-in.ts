import { generateKeyPairSync } from "node:crypto";
import express from "express";
import { jwtVerify } from "jose";
import { onTestFinished, vi } from "vitest";
import { startLocalServer } from "../support/local-server.js";
import { toPem, writeCredentialFile } from "./credential-files.js";

export const SERVICE_ACCOUNT_EMAIL = "server@dewly-test.iam.gserviceaccount.example";
const ACCESS_TOKEN = "test-access-token";

const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const nativeFetch = fetch;

/** google-auth-library has Google's own token URL built in, which a test must never reach. */
function restrictFetchToLoopback() {
  const spy = vi.spyOn(globalThis, "fetch").mockImplementation(async (input, options) => {
    const { hostname } = new URL(input.url ?? input);
    if (hostname !== "127.0.0.1") throw new Error(`hostname must be 127.0.0.1, got ${hostname}`);
    return nativeFetch(input, options);
  });
  onTestFinished(() => spy.mockRestore());
}

/** Serves Google's token endpoint, and `api` to requests that are authorized for `scope`. */
export async function startGoogleStandIn(scope, api) {
  restrictFetchToLoopback();
  const assertions = [];
  const app = express().use(express.json(), express.urlencoded());

  app.post("/token", async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: "https://oauth2.googleapis.com/token",
    });
    assertions.push(payload);
    if (payload.scope === scope) response.json({ access_token: ACCESS_TOKEN, expires_in: 3599 });
    else response.status(400).json({ error: "invalid_scope", error_description: "Bad scope" });
  });
  app.use((request, response, next) => {
    if (request.get("Authorization") === `Bearer ${ACCESS_TOKEN}`) next();
    else response.status(401).json({ error: { status: "UNAUTHENTICATED" } });
  }, api);

  const origin = await startLocalServer(app);
  const key = {
    project_id: "dewly-test",
    client_email: SERVICE_ACCOUNT_EMAIL,
    private_key: toPem(privateKey),
    token_uri: `${origin}/token`,
  };
  return { origin, assertions, serviceAccountFile: writeCredentialFile(JSON.stringify(key)) };
}
