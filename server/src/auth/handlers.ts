import { findOrCreateUser } from "../account/users.js";
import type { Context } from "../context.js";
import { getClientAddress } from "../http/rate-limit.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { createEmailCodeService, type EmailCodeDependencies } from "./email-codes.js";
import { authRoutes } from "./routes.js";
import { endSession, refreshSession, startSession } from "./sessions.js";

interface AuthDependencies extends EmailCodeDependencies {
  jwtSecret: Uint8Array;
}

export function createAuthHandlers(
  context: Context,
  dependencies: AuthDependencies,
): RouteHandler[] {
  const { db, clock } = context;
  const { jwtSecret } = dependencies;
  const codeService = createEmailCodeService(context, dependencies);

  return [
    handleRoute(authRoutes.startEmailSignIn, ({ body: { email }, request }) => {
      const clientAddress = getClientAddress(request);
      return codeService.sendCode({ email, purpose: "sign_in", clientAddress });
    }),
    handleRoute(authRoutes.verifyEmailCode, async ({ body: { email, code }, request }) => {
      const clientAddress = getClientAddress(request);
      await codeService.consumeCode({ email, purpose: "sign_in", clientAddress }, code);
      return db.transaction(async (transaction) => {
        const { user, isNewUser } = await findOrCreateUser(transaction, email, clock.now());
        const tokens = await startSession(transaction, jwtSecret, user.id, clock.now());
        return { ...tokens, user, isNewUser };
      });
    }),
    handleRoute(authRoutes.refreshTokens, ({ body }) => {
      return refreshSession(db, jwtSecret, body.refreshToken, clock.now());
    }),
    handleRoute(authRoutes.signOut, ({ body }) => {
      return endSession(db, jwtSecret, body.refreshToken, clock.now());
    }),
  ];
}
