import { X509Certificate } from "node:crypto";
import { z } from "zod";
import { appIdentityConfigSchema } from "../app-identity.js";
import {
  appleKeyFileSchema,
  createEndpointSchema,
  createFileSchema,
  createOptionalGroupSchema,
} from "../credentials.js";
import { serviceAccountFileSchema } from "../google/service-account.js";

/** For all the requests about one receipt together. The app waits 10 seconds. */
const STORE_TIMEOUT_MS = 7000;

const certificateFileSchema = createFileSchema(
  "a certificate",
  (bytes) => new X509Certificate(bytes).raw,
);

const appStoreCredentials = {
  APP_STORE_KEY_FILE: appleKeyFileSchema,
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_APPLE_ID: z.string().pipe(z.coerce.number<string>().int().positive()),
  APP_STORE_ROOT_CERTIFICATE_FILE: certificateFileSchema,
};

const appStoreConfigSchema = z
  .object({
    ...appStoreCredentials,
    APP_STORE_API_URL: createEndpointSchema("https://api.storekit.apple.com"),
    APP_STORE_SANDBOX_API_URL: createEndpointSchema("https://api.storekit-sandbox.apple.com"),
  })
  .transform((env) => ({
    privateKey: env.APP_STORE_KEY_FILE,
    keyId: env.APP_STORE_KEY_ID,
    issuerId: env.APP_STORE_ISSUER_ID,
    appAppleId: env.APP_STORE_APPLE_ID,
    rootCertificate: env.APP_STORE_ROOT_CERTIFICATE_FILE,
    apiUrl: env.APP_STORE_API_URL,
    sandboxApiUrl: env.APP_STORE_SANDBOX_API_URL,
  }));

const playStoreCredentials = { PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema };

const playStoreConfigSchema = z
  .object({
    ...playStoreCredentials,
    PLAY_API_URL: createEndpointSchema("https://androidpublisher.googleapis.com"),
    GOOGLE_JWKS_URL: createEndpointSchema("https://www.googleapis.com/oauth2/v3/certs"),
  })
  .transform((env) => ({
    serviceAccount: env.PLAY_SERVICE_ACCOUNT_FILE,
    apiUrl: env.PLAY_API_URL,
    jwksUrl: env.GOOGLE_JWKS_URL,
  }));

const appStoreGroupSchema = createOptionalGroupSchema(
  Object.keys(appStoreCredentials),
  appStoreConfigSchema,
);
const playStoreGroupSchema = createOptionalGroupSchema(
  Object.keys(playStoreCredentials),
  playStoreConfigSchema,
);

export const billingConfigSchema = appIdentityConfigSchema
  .transform(({ applicationId }) => ({ applicationId, timeoutMs: STORE_TIMEOUT_MS }))
  .and(appStoreGroupSchema.transform((appStore) => ({ appStore })))
  .and(playStoreGroupSchema.transform((playStore) => ({ playStore })));

export type AppStoreConfig = z.output<typeof appStoreConfigSchema>;
export type PlayStoreConfig = z.output<typeof playStoreConfigSchema>;
export type BillingConfig = z.output<typeof billingConfigSchema>;
