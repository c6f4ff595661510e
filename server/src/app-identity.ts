import { z } from "zod";

/** Reverse-DNS notation that both stores accept, e.g. "app.dewly.mobile". */
const APPLICATION_ID_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;

/** Ten capital letters and digits, e.g. "A1B2C3D4E5". */
const APPLE_TEAM_ID_PATTERN = /^[A-Z\d]{10}$/;

/** A certificate's SHA-256 digest as keytool prints it, e.g. "14:6D:E9:…:E5". */
const FINGERPRINT_PATTERN = /^([A-F\d]{2}:){31}[A-F\d]{2}$/;

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(FINGERPRINT_PATTERN, "must be comma-separated SHA-256 fingerprints, e.g. 14:6D:…:E5");

/** How Apple and Google identify the phone app. */
export interface AppIdentity {
  /** Both the iOS bundle id and the Android package name. */
  applicationId: string;
  appleTeamId?: string;
  /** Of every certificate that signs an Android build, including Play App Signing's. */
  androidCertificateFingerprints: string[];
}

export const appIdentityConfigSchema = z
  .object({
    APPLICATION_ID: z
      .string()
      .regex(APPLICATION_ID_PATTERN, "must be in reverse-DNS notation, e.g. app.dewly.mobile")
      .default("app.dewly.mobile"),
    APPLE_TEAM_ID: z
      .string()
      .regex(APPLE_TEAM_ID_PATTERN, "must be 10 capital letters and digits")
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(","))
      .pipe(z.array(fingerprintSchema))
      .default([]),
  })
  .transform((env): AppIdentity => ({
    applicationId: env.APPLICATION_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidCertificateFingerprints: env.ANDROID_CERTIFICATE_FINGERPRINTS,
  }));
