import { getUser } from "../account/users.js";
import { startSession } from "../auth/sessions.js";
import type { Context } from "../context.js";
import { createSharedRateLimiter, getClientAddress } from "../http/rate-limit.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { finishAuthentication, startAuthentication } from "./authentication.js";
import { listPasskeys, removePasskey } from "./passkeys.js";
import { finishRegistration, startRegistration } from "./registration.js";
import type { RelyingParty } from "./relying-party.js";
import { passkeyRoutes } from "./routes.js";

const USER_REGISTRATION_LIMIT = { name: "passkey_register", maxRequestCount: 30, windowSec: 3600 };
const CLIENT_SIGN_IN_LIMIT = { name: "passkey_sign_in", maxRequestCount: 60, windowSec: 600 };

interface PasskeyDependencies {
  jwtSecret: Uint8Array;
  relyingParty: RelyingParty;
}

export function createPasskeyHandlers(
  context: Context,
  { jwtSecret, relyingParty }: PasskeyDependencies,
): RouteHandler[] {
  const { db, clock } = context;
  const registrationLimiter = createSharedRateLimiter(db, USER_REGISTRATION_LIMIT);
  const signInLimiter = createSharedRateLimiter(db, CLIENT_SIGN_IN_LIMIT);

  return [
    handleRoute(passkeyRoutes.startPasskeyRegistration, async ({ session }) => {
      await registrationLimiter.consume(session.userId);
      return startRegistration(context, relyingParty, session.userId);
    }),
    handleRoute(passkeyRoutes.verifyPasskeyRegistration, ({ session, body }) => {
      return finishRegistration(context, relyingParty, session.userId, body);
    }),
    handleRoute(passkeyRoutes.startPasskeySignIn, async ({ request }) => {
      await signInLimiter.consume(getClientAddress(request));
      return startAuthentication(context, relyingParty);
    }),
    handleRoute(passkeyRoutes.verifyPasskeySignIn, async ({ body, request }) => {
      await signInLimiter.consume(getClientAddress(request));
      const userId = await finishAuthentication(context, relyingParty, body.credential);
      const user = await getUser(db, userId, clock.now());
      const tokens = await startSession(db, jwtSecret, userId, clock.now());
      return { ...tokens, user, isNewUser: false };
    }),
    handleRoute(passkeyRoutes.listPasskeys, ({ session, query }) => {
      return listPasskeys(db, session.userId, query.cursor);
    }),
    handleRoute(passkeyRoutes.removePasskey, ({ session, params }) => {
      return removePasskey(db, session.userId, params.id);
    }),
  ];
}
