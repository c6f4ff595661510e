import { getUser } from "../../src/account/users.js";
import { billingConfigSchema } from "../../src/billing/config.js";
import { createReceiptVerifier } from "../../src/billing/create-receipt-verifier.js";
import { createBillingHandlers } from "../../src/billing/handlers.js";
import { recheckSubscriptions } from "../../src/billing/recheck-subscriptions.js";
import { createStoreWebhookRouter } from "../../src/billing/webhooks.js";
import { createAuthHeaders, createTestApi } from "../support/api.js";
import { clock, context, db } from "../support/context.js";
import { startAppStoreStandIn } from "./app-store-stand-in.js";
import { createPurchase, startPlayStoreStandIn } from "./play-store-stand-in.js";

/** Replies of a store that cannot be used. */
export const STORE_FAULTS = [
  ["replies 500", (response) => response.sendStatus(500)],
  ["replies 429", (response) => response.sendStatus(429)],
  ["refuses the server's credentials", (response) => response.sendStatus(401)],
  ["closes the connection", (response) => response.destroy()],
  ["replies HTML", (response) => response.send("<html></html>")],
  ["replies unrelated JSON", (response) => response.json({ data: 7 })],
];

/** Connects the production verifier, routes and recheck to `standIn`. */
function connectStore(store, standIn, timeoutMs = 30_000) {
  const config = { ...billingConfigSchema.parse(standIn.variables), timeoutMs };
  const verifier = createReceiptVerifier(context, config);
  const routers = [createStoreWebhookRouter(context, config, verifier)];
  const api = createTestApi(createBillingHandlers(context, verifier), { routers });
  return {
    ...standIn,
    api,
    runRecheck: () => recheckSubscriptions(context, verifier),
    async postReceipt(user, receipt) {
      const headers = await createAuthHeaders(user);
      return api.post("/me/entitlement").set(headers).send({ store, receipt });
    },
  };
}

export async function startAppStore({ environment, timeoutMs } = {}) {
  return connectStore("app_store", await startAppStoreStandIn(environment), timeoutMs);
}

/** The store has one purchase, under the purchase token "token". */
export async function startPlayStore({ timeoutMs, ...values } = {}) {
  const standIn = await startPlayStoreStandIn({ token: createPurchase(values) });
  return connectStore("play_store", standIn, timeoutMs);
}

export async function getTier(user) {
  return (await getUser(db, user.id, clock.now())).tier;
}

export async function getProExpiry(user) {
  return (await getUser(db, user.id, clock.now())).proExpiresAt;
}
