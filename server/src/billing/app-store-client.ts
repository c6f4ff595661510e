import { APIError, Status } from "@apple/app-store-server-library";
import { SignJWT } from "jose";
import ky from "ky";
import { z } from "zod";
import { AppError } from "../errors.js";
import { fetchWithBody } from "../http/fetch-with-body.js";
import { addMilliseconds, MS_PER_MINUTE } from "../time.js";
import type { AppStoreConfig, BillingConfig } from "./config.js";

// Apple's own AppStoreServerAPIClient has neither a timeout nor a setting for its host.

const BEARER_TOKEN_LIFETIME_MS = 5 * MS_PER_MINUTE;

const subscriptionStatusSchema = z.object({
  status: z.enum(Status),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusBodySchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});
const notFoundBodySchema = z.object({ errorCode: z.literal(APIError.TRANSACTION_ID_NOT_FOUND) });

export type SubscriptionStatus = z.output<typeof subscriptionStatusSchema>;

interface AppStoreResponse {
  status: number;
  body: string;
}

function signBearerToken(appStore: AppStoreConfig, bundleId: string, now: Date): Promise<string> {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: "ES256", kid: appStore.keyId, typ: "JWT" })
    .setIssuer(appStore.issuerId)
    .setAudience("appstoreconnect-v1")
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, BEARER_TOKEN_LIFETIME_MS))
    .sign(appStore.privateKey);
}

function isNotFound({ status, body }: AppStoreResponse): boolean {
  return status === 404 && notFoundBodySchema.safeParse(JSON.parse(body)).success;
}

function findStatus(response: AppStoreResponse, originalTransactionId: string): SubscriptionStatus {
  if (response.status !== 200) throw new Error(`App Store Server API replied ${response.status}`);
  const groups = statusBodySchema.parse(JSON.parse(response.body)).data;
  const status = groups
    .flatMap((group) => group.lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!status) throw new AppError("receipt_invalid", "transaction is not a subscription");
  return status;
}

/** Asks the production App Store Server API about a subscription, and then the sandbox. */
export async function getSubscriptionStatus(
  appStore: AppStoreConfig,
  { applicationId, timeoutMs }: BillingConfig,
  originalTransactionId: string,
  now: Date,
): Promise<SubscriptionStatus> {
  const bearerToken = await signBearerToken(appStore, applicationId, now);

  async function requestStatuses(apiUrl: string): Promise<AppStoreResponse> {
    const path = `inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`;
    const response = await ky(path, {
      prefixUrl: apiUrl,
      headers: { Authorization: `Bearer ${bearerToken}`, Accept: "application/json" },
      fetch: fetchWithBody,
      timeout: timeoutMs,
      throwHttpErrors: false,
    });
    return { status: response.status, body: await response.text() };
  }

  const production = await requestStatuses(appStore.apiUrl);
  // Production replies 401 until the app's first release.
  const canBeSandbox = production.status === 401 || isNotFound(production);
  if (!canBeSandbox) return findStatus(production, originalTransactionId);

  const sandbox = await requestStatuses(appStore.sandboxApiUrl);
  if (isNotFound(production) && isNotFound(sandbox)) {
    throw new AppError("receipt_invalid", "the App Store does not know the transaction");
  }
  return findStatus(isNotFound(sandbox) ? production : sandbox, originalTransactionId);
}
