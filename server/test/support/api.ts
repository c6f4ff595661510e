import supertest from "supertest";
import { createAuthenticator } from "../../src/auth/authenticator.js";
import { signAccessToken } from "../../src/auth/tokens.js";
import { sessions } from "../../src/db/schema/auth.js";
import { httpConfigSchema } from "../../src/http/config.js";
import { createHttpApp } from "../../src/http/http-app.js";
import { addMilliseconds, MS_PER_DAY } from "../../src/time.js";
import { clock, context, db } from "./context.js";

export const JWT_SECRET = new TextEncoder().encode("test-secret-with-at-least-32-characters");
export const httpConfig = httpConfigSchema.parse({
  PUBLIC_URL: "https://dewly.example",
  RATE_LIMIT_PER_MINUTE: "100000",
});

/** Serves `handlers` through the production middleware, and returns a client for them. */
export function createTestApi(
  handlers,
  { routers = [], config = {}, logger = context.logger } = {},
) {
  const authenticate = createAuthenticator(context, JWT_SECRET);
  return supertest(
    createHttpApp({
      config: { ...httpConfig, ...config },
      logger,
      authenticate,
      handlers,
      routers,
    }),
  );
}

export async function createSession(user) {
  const expiresAt = addMilliseconds(clock.now(), 60 * MS_PER_DAY);
  const [session] = await db.insert(sessions).values({ userId: user.id, expiresAt }).returning();
  return { userId: user.id, sessionId: session.id };
}

/** Starts a session for `user`, and returns its Authorization header. */
export async function createAuthHeaders(user) {
  const accessToken = await signAccessToken(JWT_SECRET, await createSession(user), clock.now());
  return { Authorization: `Bearer ${accessToken}` };
}
