import supertest from "supertest";
import { afterAll } from "vitest";
import { createFakeStore } from "../../dev/stand-ins/fake-store.js";
import { startSession } from "../../src/auth/sessions.js";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { loadConfig } from "../../src/config.js";
import { appConfigSchemas, createApp } from "../../src/create-app.js";
import { rateLimits } from "../../src/db/schema/rate-limits.js";
import { startServer, stopServer } from "../../src/http/server.js";
import { createRelyingParty } from "../../src/passkeys/relying-party.js";
import { apiRoutes } from "../../src/routes.js";
import { clock, context, db } from "../support/context.js";
import { createMention, createProUser } from "../support/factories.js";

const config = loadConfig(appConfigSchemas, {
  PUBLIC_URL: "https://dewly.example",
  JWT_SECRET: "test-secret-with-at-least-32-characters",
  RATE_LIMIT_PER_MINUTE: "1000000",
  TRENDING_CACHE_TTL_MS: "0",
});
const app = createApp({
  context,
  config,
  mailer: { sendMail: async () => {} },
  codeHasher: { hashCode: async (code) => code, compareCode: async (code, hash) => code === hash },
  relyingParty: createRelyingParty(config.http.publicUrl, config.appIdentity),
  receiptVerifier: createFakeStore([]),
  webhookRouters: [],
});
const server = await startServer(app, { host: "127.0.0.1", port: 0 });

afterAll(() => stopServer(server));

export const api = supertest(server);
export const routes = Object.entries(apiRoutes).map(([name, route]) => ({ name, ...route }));

export async function signIn() {
  const user = await createProUser();
  return startSession(db, config.auth.jwtSecret, user.id, clock.now());
}

function getParamNames(route) {
  return Object.keys(route.params?.shape ?? {});
}

/** Returns a signed-in request to `route` whose path names stored rows. */
export async function createRequest(route) {
  const { id, productId, creatorId, videoId } = await createMention();
  await refreshCatalog(db, clock.now());
  const idByCollection = { products: productId, creators: creatorId, videos: videoId };
  const [, collection] = route.path.split("/");
  const values = { id: idByCollection[collection] ?? id, productId, creatorId };
  const params = Object.fromEntries(getParamNames(route).map((name) => [name, values[name]]));
  const { accessToken } = await signIn();
  return { route, params, token: accessToken };
}

/** Sends `params`, `query` and `body` without encoding them. */
export async function sendRequest({ route, params, query = "", body, token, headers = {} }) {
  // A 429 would hide how the handler treats the input.
  await db.delete(rateLimits);
  const segments = route.path.split("/").map((segment) => {
    return segment.startsWith(":") ? params[segment.slice(1)] : segment;
  });
  const request = api[route.method](`${segments.join("/")}?${query}`).type("json");
  if (token) request.auth(token, { type: "bearer" });
  return request.set(headers).send(body);
}
