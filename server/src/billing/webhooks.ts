import { Router, type RequestHandler } from "express";
import type { Context } from "../context.js";
import type { BillingConfig } from "./config.js";
import { refreshSubscription } from "./entitlements.js";
import type { ReceiptVerifier, Store } from "./receipt-verifier.js";
import {
  createAppStoreNotificationParser,
  createPlayStoreNotificationParser,
  type NotificationParser,
} from "./store-notifications.js";

/**
 * Serves the webhook of each configured store. A notification only prompts a request to the store,
 * so a repeated or late one is harmless. An error response makes the store send it again.
 */
export function createStoreWebhookRouter(
  context: Context,
  config: BillingConfig,
  receiptVerifier: ReceiptVerifier,
): Router {
  function createWebhookHandler(
    store: Store,
    parseNotification: NotificationParser,
  ): RequestHandler {
    return async (request, response) => {
      const purchaseId = await parseNotification(request);
      if (purchaseId) await refreshSubscription(context, receiptVerifier, { store, purchaseId });
      response.sendStatus(200);
    };
  }

  const router = Router();
  if (config.appStore) {
    const parser = createAppStoreNotificationParser(config.appStore, config);
    router.post("/webhooks/app-store", createWebhookHandler("app_store", parser));
  }
  if (config.playStore) {
    const parser = createPlayStoreNotificationParser(context, config.playStore, config);
    router.post("/webhooks/play-store", createWebhookHandler("play_store", parser));
  }
  return router;
}
