import type { Request } from "express";
import { createRemoteJWKSet, jwtVerify } from "jose";
import { z } from "zod";
import { parseBearerToken } from "../auth/authenticator.js";
import type { Context } from "../context.js";
import { AppError } from "../errors.js";
import { createSignatureVerifier } from "./app-store-signatures.js";
import type { AppStoreConfig, BillingConfig, PlayStoreConfig } from "./config.js";

const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

const appStoreBodySchema = z.object({ signedPayload: z.string() });
const pubSubBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const playNotificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/**
 * Authenticates a store's webhook request, or throws `unauthorized`. Returns the purchase id that
 * the notification is about, if any.
 */
export type NotificationParser = (request: Request) => Promise<string | undefined>;

/** Parses App Store Server Notifications V2. */
export function createAppStoreNotificationParser(
  appStore: AppStoreConfig,
  config: BillingConfig,
): NotificationParser {
  const verifySignature = createSignatureVerifier(appStore, config.applicationId);
  return async (request) => {
    const body = appStoreBodySchema.safeParse(request.body).data;
    if (!body) throw new AppError("invalid_request", "body.signedPayload must be a string");

    return verifySignature("unauthorized", async (verifier) => {
      const { data } = await verifier.verifyAndDecodeNotification(body.signedPayload);
      if (!data?.signedTransactionInfo) return undefined;
      const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
      return transaction.originalTransactionId;
    });
  };
}

function parsePurchaseToken(body: unknown): string | undefined {
  try {
    const json = Buffer.from(pubSubBodySchema.parse(body).message.data, "base64").toString();
    const notification = playNotificationSchema.parse(JSON.parse(json));
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event?.purchaseToken;
  } catch (cause) {
    const message = "body.message.data must be a developer notification in base64";
    throw new AppError("invalid_request", message, { cause });
  }
}

/** Parses Google Play's real-time developer notifications, as Pub/Sub pushes them. */
export function createPlayStoreNotificationParser(
  { clock }: Context,
  playStore: PlayStoreConfig,
  { applicationId, timeoutMs }: BillingConfig,
): NotificationParser {
  const googleKeys = createRemoteJWKSet(new URL(playStore.jwksUrl), { timeoutDuration: timeoutMs });
  // Google signs tokens for every customer and any audience, so only the address identifies ours.
  const claimsSchema = z.object({
    email: z.literal(playStore.serviceAccount.email),
    email_verified: z.literal(true),
  });

  return async (request) => {
    const token = parseBearerToken(request.get("Authorization"));
    try {
      const { payload } = await jwtVerify(token, googleKeys, {
        algorithms: ["RS256"],
        issuer: GOOGLE_ISSUERS,
        audience: applicationId,
        currentDate: clock.now(),
      });
      claimsSchema.parse(payload);
    } catch (cause) {
      throw new AppError("unauthorized", "Pub/Sub token could not be verified", { cause });
    }
    return parsePurchaseToken(request.body);
  };
}
