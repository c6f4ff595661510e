import type { Context } from "../context.js";
import { createApnsSender } from "./apns-sender.js";
import type { PushConfig } from "./config.js";
import { createFcmSender } from "./fcm-sender.js";
import type { ClosablePushSender } from "./push-sender.js";

/** Sends through APNs or FCM, by the device's platform. */
export function createPushSender(context: Context, config: PushConfig): ClosablePushSender {
  const senders = {
    ios: config.apns && createApnsSender(context, config.apns, config),
    android: config.fcm && createFcmSender(context, config.fcm, config),
  };
  const { logger } = context;
  if (!senders.ios) logger.warn("APNS_KEY_FILE is not set: pushes to iOS will fail");
  if (!senders.android) {
    logger.warn("FCM_SERVICE_ACCOUNT_FILE is not set: pushes to Android will fail");
  }

  return {
    async send(device, message) {
      const sender = senders[device.platform];
      if (sender) return sender.send(device, message);
      return { status: "rejected", reason: `platform "${device.platform}" has no credentials` };
    },
    close: () => senders.ios?.close(),
  };
}
