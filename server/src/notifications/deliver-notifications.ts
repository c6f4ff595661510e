import { countBy } from "es-toolkit";
import pMap from "p-map";
import type { Context } from "../context.js";
import { describeError } from "../db/errors.js";
import type { Logger } from "../logger.js";
import { getDevicesByUserId } from "./devices.js";
import { claimNotifications, discardNotifications, type Notification } from "./outbox.js";
import { preparePostAlerts } from "./post-alerts.js";
import { preparePriceAlerts } from "./price-alerts.js";
import type { PushDevice, PushMessage, PushSender } from "./push-sender.js";
import {
  isAccepted,
  recordDeliveries,
  type Delivery,
  type DeviceResult,
} from "./record-deliveries.js";

const BATCH_SIZE = 500;
const SEND_CONCURRENCY = 50;

interface Push {
  notification: Notification;
  message: PushMessage;
  devices: PushDevice[];
}

interface DeliveryCounts {
  sentCount: number;
  failedCount: number;
}

function getIdsOfType(batch: Notification[], type: Notification["type"]): string[] {
  return batch.filter((notification) => notification.type === type).map(({ id }) => id);
}

/** Applies the alert rules to `batch` again, and discards the notifications that fail them. */
async function preparePushes({ db, clock }: Context, batch: Notification[]): Promise<Push[]> {
  const messages = [
    ...(await preparePriceAlerts(db, getIdsOfType(batch, "price_drop"), clock.now())),
    ...(await preparePostAlerts(db, getIdsOfType(batch, "creator_post"), clock.now())),
  ];
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const obsoleteIds = batch.map(({ id }) => id).filter((id) => !messagesById.has(id));
  await discardNotifications(db, obsoleteIds);

  const userIds = batch.map(({ userId }) => userId);
  const devicesByUserId = await getDevicesByUserId(db, userIds);
  return batch.flatMap((notification) => {
    const message = messagesById.get(notification.id);
    const devices = devicesByUserId[notification.userId] ?? [];
    return message ? [{ notification, message, devices }] : [];
  });
}

async function sendToDevice(
  pushSender: PushSender,
  device: PushDevice,
  message: PushMessage,
): Promise<DeviceResult> {
  try {
    return { token: device.token, ...(await pushSender.send(device, message)) };
  } catch (error) {
    return { token: device.token, status: "unavailable", reason: describeError(error) };
  }
}

async function sendPush(pushSender: PushSender, push: Push): Promise<Delivery> {
  const sends = push.devices.map((device) => sendToDevice(pushSender, device, push.message));
  return { notification: push.notification, results: await Promise.all(sends) };
}

/** Logs one line per reason, so that an outage does not log one line per user. */
function logFailures(logger: Logger, deliveries: Delivery[]): void {
  const failures = deliveries.flatMap(({ results }) =>
    results.filter((result) => "reason" in result),
  );
  for (const [reason, deviceCount] of Object.entries(countBy(failures, ({ reason }) => reason))) {
    logger.warn({ reason, deviceCount }, "push failed");
  }
}

/** Runs one delivery cycle: sends every notification that is due at its start. */
export async function deliverNotifications(
  context: Context,
  pushSender: PushSender,
): Promise<DeliveryCounts> {
  const { db, logger, clock } = context;
  const claim = { dueAt: clock.now(), limit: BATCH_SIZE };
  const counts = { sentCount: 0, failedCount: 0 };

  while (true) {
    const batch = await claimNotifications(db, claim, clock.now());
    if (batch.length === 0) return counts;

    const pushes = await preparePushes(context, batch);
    const deliveries = await pMap(pushes, (push) => sendPush(pushSender, push), {
      concurrency: SEND_CONCURRENCY,
    });
    await recordDeliveries(db, deliveries, clock.now());
    logFailures(logger, deliveries);

    const sentCount = deliveries.filter(isAccepted).length;
    counts.sentCount += sentCount;
    counts.failedCount += deliveries.length - sentCount;
  }
}
