import { maxBy } from "es-toolkit";
import { z } from "zod";
import { AppError } from "../errors.js";
import { createGoogleClient } from "../google/google-client.js";
import type { BillingConfig, PlayStoreConfig } from "./config.js";
import { PRO_PRODUCT_IDS, type StoreSubscription, type StoreVerifier } from "./receipt-verifier.js";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription does not renew, but lasts until its expiry. */
const GRANTED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

/** A token that is safe as a URL path segment, e.g. "ghaocjkl.AO-J1Oz_3k" but not "..". */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

const accountIdsSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).pipe(z.coerce.date()).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string().startsWith("SUBSCRIPTION_STATE_"),
  lineItems: z.array(lineItemSchema),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdsSchema.optional(),
  /** Present when the user resubscribed in the Play Store, and not in the app. */
  outOfAppPurchaseContext: z
    .object({
      expiredPurchaseToken: z.string().optional(),
      expiredExternalAccountIdentifiers: accountIdsSchema.optional(),
    })
    .optional(),
});

type Purchase = z.output<typeof purchaseSchema>;
type LineItem = z.output<typeof lineItemSchema>;

/** During a deferred change of plan, a purchase lists both plans. */
function findCurrentPlan({ lineItems }: Purchase): LineItem {
  const plans = lineItems.filter(({ productId }) => PRO_PRODUCT_IDS.includes(productId));
  const plan = maxBy(plans, ({ expiryTime }) => expiryTime?.getTime() ?? 0);
  if (!plan) throw new AppError("receipt_invalid", "purchase has no Dewly Pro plan");
  return plan;
}

function toSubscription(purchaseId: string, purchase: Purchase, plan: LineItem): StoreSubscription {
  const resubscription = purchase.outOfAppPurchaseContext;
  const accountIds =
    purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
  const isGranted = GRANTED_STATES.includes(purchase.subscriptionState);
  return {
    purchaseId,
    expiresAt: isGranted && plan.expiryTime ? plan.expiryTime : null,
    purchaserId: accountIds?.obfuscatedExternalAccountId,
    replacedPurchaseId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken,
  };
}

export function createPlayStoreVerifier(
  playStore: PlayStoreConfig,
  { applicationId, timeoutMs }: BillingConfig,
): StoreVerifier {
  const client = createGoogleClient(playStore.serviceAccount, { scope: OAUTH_SCOPE, timeoutMs });
  const purchasesPath = `/androidpublisher/v3/applications/${applicationId}/purchases`;
  const purchasesUrl = new URL(purchasesPath, playStore.apiUrl).href;

  async function getPurchase(token: string): Promise<Purchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new AppError("receipt_invalid", "receipt is not a Google Play purchase token");
    }
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${token}`;
    const { status, data } = await client.request("GET", url);
    if (UNKNOWN_TOKEN_STATUSES.includes(status)) {
      throw new AppError("receipt_invalid", `Google Play replied ${status} for the purchase token`);
    }
    if (status !== 200) throw new Error(`Play Developer API replied ${status}`);
    return purchaseSchema.parse(data);
  }

  async function acknowledgePurchase(token: string, productId: string): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
    const { status } = await client.request("POST", url, {});
    if (status >= 300) throw new Error(`Play Developer API replied ${status}`);
  }

  async function getSubscription(token: string): Promise<StoreSubscription> {
    const purchase = await getPurchase(token);
    const plan = findCurrentPlan(purchase);
    const subscription = toSubscription(token, purchase, plan);
    if (purchase.acknowledgementState !== "ACKNOWLEDGEMENT_STATE_PENDING") return subscription;
    return { ...subscription, acknowledge: () => acknowledgePurchase(token, plan.productId) };
  }

  // A purchase token cannot be guessed, so it is both the receipt and the purchase id.
  return { verifyReceipt: getSubscription, getSubscription };
}
