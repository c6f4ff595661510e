import { z } from "zod";
import { userSchema } from "../account/schemas.js";

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const codeSchema = z.string().regex(/^\d{6}$/, "must be 6 digits");

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "Tokens" });

export const signInResultSchema = tokensSchema
  .extend({ user: userSchema, isNewUser: z.boolean() })
  .meta({ id: "SignInResult" });

export type Tokens = z.output<typeof tokensSchema>;
