import { partition } from "es-toolkit";
import type { Database, Queryable } from "../db/client.js";
import { MS_PER_HOUR, MS_PER_SECOND } from "../time.js";
import { deleteUnregisteredDevices, type UnregisteredDevice } from "./devices.js";
import { markFailed, markSent, type Notification } from "./outbox.js";
import { storeAlertedPrices } from "./price-alerts.js";
import type { PushResult } from "./push-sender.js";

/** Any positive delay defers a retry to the next cycle. */
const MIN_RETRY_DELAY_MS = MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = MS_PER_HOUR;

export type DeviceResult = PushResult & { token: string };

/** One attempt to send a notification, with a result for each of its user's devices. */
export interface Delivery {
  notification: Notification;
  results: DeviceResult[];
}

export function isAccepted({ results }: Delivery): boolean {
  return results.some(({ status }) => status === "accepted");
}

/** Returns null when the failed `delivery` gets no retry. */
function getRetryDelayMs({ notification, results }: Delivery): number | null {
  const wasRetry = notification.status === "failed";
  const isRejected = results.length > 0 && results.every(({ status }) => status === "rejected");
  if (wasRetry || isRejected) return null;

  const delays = results
    .filter((result) => result.status === "unavailable")
    .map(({ retryAfterMs = 0 }) => retryAfterMs);
  return Math.min(Math.max(MIN_RETRY_DELAY_MS, ...delays), MAX_RETRY_DELAY_MS);
}

function getNotificationIds(deliveries: Delivery[]): string[] {
  return deliveries.map(({ notification }) => notification.id);
}

function getUnregisteredDevices({ results }: Delivery): UnregisteredDevice[] {
  return results.filter((result) => result.status === "unregistered");
}

async function recordFailures(db: Queryable, failures: Delivery[], now: Date): Promise<void> {
  for (const retryDelayMs of new Set(failures.map(getRetryDelayMs))) {
    const group = failures.filter((failure) => getRetryDelayMs(failure) === retryDelayMs);
    await markFailed(db, getNotificationIds(group), retryDelayMs, now);
  }
}

export async function recordDeliveries(
  db: Database,
  deliveries: Delivery[],
  now: Date,
): Promise<void> {
  const [accepted, failures] = partition(deliveries, isAccepted);
  const acceptedIds = getNotificationIds(accepted);
  await db.transaction(async (transaction) => {
    await markSent(transaction, acceptedIds, now);
    await storeAlertedPrices(transaction, acceptedIds);
  });
  await recordFailures(db, failures, now);
  await deleteUnregisteredDevices(db, deliveries.flatMap(getUnregisteredDevices));
}
