import type { AppIdentity } from "../app-identity.js";

export interface RelyingParty {
  id: string;
  /** The origins that a credential's client data may name. */
  origins: string[];
}

function toAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
  return `android:apk-key-hash:${digest.toString("base64url")}`;
}

export function createRelyingParty(publicUrl: string, appIdentity: AppIdentity): RelyingParty {
  const { hostname } = new URL(publicUrl);
  const iosOrigin = `https://${hostname}`;
  const androidOrigins = appIdentity.androidCertificateFingerprints.map(toAndroidOrigin);
  return { id: hostname, origins: [iosOrigin, ...androidOrigins] };
}
