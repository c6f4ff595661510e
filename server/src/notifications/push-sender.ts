import type { devices, notifications } from "../db/schema/notifications.js";
import { MS_PER_DAY } from "../time.js";

/** How long APNs and FCM keep a push for a device that is offline. */
export const PUSH_TTL_MS = MS_PER_DAY;

export type PushDevice = Pick<
  typeof devices.$inferSelect,
  "token" | "platform" | "apnsEnvironment"
>;

export interface PushMessage {
  /** The notification's id. A resend has the same id, and replaces the first push on the device. */
  id: string;
  title: string;
  body: string;
  data: Pick<typeof notifications.$inferSelect, "type" | "refId">;
}

export type PushResult =
  | { status: "accepted" }
  /** The device token has been invalid since `unregisteredAt`. */
  | { status: "unregistered"; unregisteredAt: Date }
  /** The same request would fail again. */
  | { status: "rejected"; reason: string }
  /** The same request may succeed later. */
  | { status: "unavailable"; reason: string; retryAfterMs?: number };

export interface PushSender {
  /** Sends `message` to one device. A thrown error counts as the result "unavailable". */
  send(device: PushDevice, message: PushMessage): Promise<PushResult>;
}

export interface ClosablePushSender extends PushSender {
  /** Closes the open connections, which would keep the process running. */
  close(): void;
}
