import { getUser } from "../account/users.js";
import type { Context } from "../context.js";
import { createSharedRateLimiter } from "../http/rate-limit.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { grantEntitlement } from "./entitlements.js";
import type { ReceiptVerifier } from "./receipt-verifier.js";
import { billingRoutes } from "./routes.js";

/** Keeps one account from using up the stores' API quotas. */
const RECEIPT_RATE_LIMIT = { name: "receipt", maxRequestCount: 60, windowSec: 600 };

export function createBillingHandlers(
  context: Context,
  receiptVerifier: ReceiptVerifier,
): RouteHandler[] {
  const rateLimiter = createSharedRateLimiter(context.db, RECEIPT_RATE_LIMIT);
  return [
    handleRoute(billingRoutes.grantEntitlement, async ({ body, session: { userId } }) => {
      await rateLimiter.consume(userId);
      await grantEntitlement(context, receiptVerifier, { userId, ...body });
      return getUser(context.db, userId, context.clock.now());
    }),
  ];
}
