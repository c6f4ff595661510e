import { z } from "zod";

// The parts of WebAuthn's JSON types that Dewly uses. Binary values are base64url strings.

const credentialTypeSchema = z.literal("public-key");
const binarySchema = z.base64url().max(20_000);
const credentialSchema = z.object({
  id: binarySchema,
  rawId: binarySchema,
  type: credentialTypeSchema,
});

export const registrationOptionsSchema = z
  .object({
    challenge: z.string(),
    timeout: z.number(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.number() })),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: z.literal("required"),
      requireResidentKey: z.boolean(),
      userVerification: z.literal("required"),
    }),
  })
  .meta({ id: "PasskeyRegistrationOptions" });

export const authenticationOptionsSchema = z
  .object({
    challenge: z.string(),
    timeout: z.number(),
    rpId: z.string(),
    userVerification: z.literal("required"),
  })
  .meta({ id: "PasskeyAuthenticationOptions" });

export const registrationCredentialSchema = credentialSchema
  .extend({ response: z.object({ clientDataJSON: binarySchema, attestationObject: binarySchema }) })
  .meta({ id: "PasskeyRegistrationCredential" });

export const authenticationCredentialSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: binarySchema,
      authenticatorData: binarySchema,
      signature: binarySchema,
    }),
  })
  .meta({ id: "PasskeyAuthenticationCredential" });

export type RegistrationOptions = z.output<typeof registrationOptionsSchema>;
export type AuthenticationOptions = z.output<typeof authenticationOptionsSchema>;
export type RegistrationCredential = z.output<typeof registrationCredentialSchema>;
export type AuthenticationCredential = z.output<typeof authenticationCredentialSchema>;
