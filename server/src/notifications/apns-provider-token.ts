import assert from "node:assert";
import { eq, lte } from "drizzle-orm";
import { SignJWT } from "jose";
import type { Context } from "../context.js";
import { apnsProviderTokens } from "../db/schema/notifications.js";
import { MS_PER_MINUTE, subtractMilliseconds } from "../time.js";
import type { ApnsConfig } from "./config.js";

/** APNs rejects a token older than 60 minutes, and a renewal within 20 minutes. */
const RENEWAL_AGE_MS = 40 * MS_PER_MINUTE;

type ProviderToken = typeof apnsProviderTokens.$inferSelect;

interface ProviderTokenStore {
  getToken(): Promise<string>;
  /** Discards `token`, which APNs has reported as expired. */
  discardToken(token: string): Promise<void>;
}

/** Returns the token that all workers share, after replacing it if it is due for renewal. */
async function loadSharedToken({ db, clock }: Context, config: ApnsConfig): Promise<ProviderToken> {
  const { keyId, teamId, privateKey } = config;
  const issuedAt = clock.now();
  const token = await new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt(issuedAt)
    .sign(privateKey);

  const renewalCutoff = subtractMilliseconds(issuedAt, RENEWAL_AGE_MS);
  await db.delete(apnsProviderTokens).where(lte(apnsProviderTokens.issuedAt, renewalCutoff));
  const [sharedToken] = await db
    .insert(apnsProviderTokens)
    .values({ keyId, token, issuedAt })
    // The update changes nothing. It makes the statement return the existing row.
    .onConflictDoUpdate({ target: apnsProviderTokens.keyId, set: { keyId } })
    .returning();
  assert(sharedToken);
  return sharedToken;
}

export function createProviderTokenStore(context: Context, config: ApnsConfig): ProviderTokenStore {
  const { db, clock } = context;
  let cachedToken: ProviderToken | undefined;
  let pendingLoad: Promise<ProviderToken> | undefined;

  return {
    async getToken() {
      const renewalCutoff = subtractMilliseconds(clock.now(), RENEWAL_AGE_MS);
      if (!cachedToken || cachedToken.issuedAt <= renewalCutoff) {
        pendingLoad ??= loadSharedToken(context, config).finally(() => (pendingLoad = undefined));
        cachedToken = await pendingLoad;
      }
      return cachedToken.token;
    },
    async discardToken(token) {
      await db.delete(apnsProviderTokens).where(eq(apnsProviderTokens.token, token));
      cachedToken = undefined;
    },
  };
}
