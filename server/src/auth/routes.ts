import { z } from "zod";
import type { Routes } from "../http/route.js";
import { codeSchema, emailSchema, signInResultSchema, tokensSchema } from "./schemas.js";

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(2000) });

export const authRoutes = {
  startEmailSignIn: {
    method: "post",
    path: "/auth/email/start",
    summary: "Send a 6-digit sign-in code",
    body: z.object({ email: emailSchema }),
  },
  verifyEmailCode: {
    method: "post",
    path: "/auth/email/verify",
    summary: "Sign in with a code, creating the account on first use",
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: signInResultSchema,
  },
  refreshTokens: {
    method: "post",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for new tokens",
    body: refreshTokenBodySchema,
    response: tokensSchema,
  },
  signOut: {
    method: "post",
    path: "/auth/sign-out",
    summary: "End a session and remove its push token",
    body: refreshTokenBodySchema,
  },
} satisfies Routes;
