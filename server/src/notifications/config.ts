import { z } from "zod";
import { appIdentityConfigSchema } from "../app-identity.js";
import {
  appleKeyFileSchema,
  createEndpointSchema,
  createOptionalGroupSchema,
} from "../credentials.js";
import { serviceAccountFileSchema } from "../google/service-account.js";

const REQUEST_TIMEOUT_MS = 10_000;

const apnsConfigSchema = z
  .object({
    APNS_KEY_FILE: appleKeyFileSchema,
    APNS_KEY_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APNS_URL: createEndpointSchema("https://api.push.apple.com"),
    APNS_SANDBOX_URL: createEndpointSchema("https://api.sandbox.push.apple.com"),
  })
  .transform((env) => ({
    privateKey: env.APNS_KEY_FILE,
    keyId: env.APNS_KEY_ID,
    teamId: env.APPLE_TEAM_ID,
    urls: { production: env.APNS_URL, sandbox: env.APNS_SANDBOX_URL },
  }));

const fcmConfigSchema = z
  .object({
    FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
    FCM_API_URL: createEndpointSchema("https://fcm.googleapis.com"),
  })
  .transform((env) => ({ serviceAccount: env.FCM_SERVICE_ACCOUNT_FILE, apiUrl: env.FCM_API_URL }));

const apnsGroupSchema = createOptionalGroupSchema(
  ["APNS_KEY_FILE", "APNS_KEY_ID"],
  apnsConfigSchema,
);
const fcmGroupSchema = createOptionalGroupSchema(["FCM_SERVICE_ACCOUNT_FILE"], fcmConfigSchema);

export const pushConfigSchema = appIdentityConfigSchema
  .transform(({ applicationId }) => ({ applicationId, timeoutMs: REQUEST_TIMEOUT_MS }))
  .and(apnsGroupSchema.transform((apns) => ({ apns })))
  .and(fcmGroupSchema.transform((fcm) => ({ fcm })));

export type ApnsConfig = z.output<typeof apnsConfigSchema>;
export type FcmConfig = z.output<typeof fcmConfigSchema>;
export type PushConfig = z.output<typeof pushConfigSchema>;
