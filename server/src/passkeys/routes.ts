import { z } from "zod";
import { signInResultSchema } from "../auth/schemas.js";
import { createPageSchema, pageQuerySchema } from "../http/pagination.js";
import type { Routes } from "../http/route.js";
import { dateTimeSchema, idParamsSchema, printableTextSchema } from "../http/schemas.js";
import {
  authenticationCredentialSchema,
  authenticationOptionsSchema,
  registrationCredentialSchema,
  registrationOptionsSchema,
} from "./webauthn-schemas.js";

const passkeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: dateTimeSchema,
    lastUsedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: "Passkey" });

export type Passkey = z.output<typeof passkeySchema>;

export const passkeyRoutes = {
  startPasskeyRegistration: {
    method: "post",
    path: "/auth/passkey/register/start",
    summary: "Get the WebAuthn options for creating a passkey",
    requiresSession: true,
    response: registrationOptionsSchema,
  },
  verifyPasskeyRegistration: {
    method: "post",
    path: "/auth/passkey/register/verify",
    summary: "Store a new passkey",
    requiresSession: true,
    body: z.object({
      credential: registrationCredentialSchema,
      name: printableTextSchema.min(1).max(60),
    }),
    response: passkeySchema,
  },
  startPasskeySignIn: {
    method: "post",
    path: "/auth/passkey/sign-in/start",
    summary: "Get the WebAuthn options for signing in",
    response: authenticationOptionsSchema,
  },
  verifyPasskeySignIn: {
    method: "post",
    path: "/auth/passkey/sign-in/verify",
    summary: "Sign in with a passkey",
    body: z.object({ credential: authenticationCredentialSchema }),
    response: signInResultSchema,
  },
  listPasskeys: {
    method: "get",
    path: "/me/passkeys",
    summary: "List the account's passkeys, newest first",
    requiresSession: true,
    query: pageQuerySchema,
    response: createPageSchema(passkeySchema),
  },
  removePasskey: {
    method: "delete",
    path: "/me/passkeys/:id",
    summary: "Remove a passkey",
    requiresSession: true,
    params: idParamsSchema,
  },
} satisfies Routes;
