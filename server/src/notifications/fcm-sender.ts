import { z } from "zod";
import type { Context } from "../context.js";
import { createGoogleClient, type GoogleResponse } from "../google/google-client.js";
import { MS_PER_SECOND } from "../time.js";
import type { FcmConfig, PushConfig } from "./config.js";
import { PUSH_TTL_MS, type PushMessage, type PushResult, type PushSender } from "./push-sender.js";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const DEFAULT_RETRY_AFTER_SEC = 60;

const successBodySchema = z.object({ name: z.string() });
const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});
const retryAfterSecSchema = z.coerce.number().positive().catch(DEFAULT_RETRY_AFTER_SEC);

function createPayload(token: string, { id, title, body, data }: PushMessage): object {
  return {
    message: {
      token,
      notification: { title, body },
      // expo-notifications parses `data.body` into `content.data`. It also shows the push while the
      // app is open, and then reads the tag from `data`.
      data: { body: JSON.stringify(data), tag: id },
      android: {
        ttl: `${PUSH_TTL_MS / MS_PER_SECOND}s`,
        notification: { channelId: data.type, tag: id },
      },
    },
  };
}

function getErrorCode(body: unknown): string {
  const error = errorBodySchema.safeParse(body).data?.error;
  const detail = error?.details.find(({ errorCode }) => errorCode);
  return detail?.errorCode ?? error?.status ?? "unknown reason";
}

function toResult({ status, headers, data }: GoogleResponse, requestedAt: Date): PushResult {
  if (status === 200 && successBodySchema.safeParse(data).success) return { status: "accepted" };

  const errorCode = getErrorCode(data);
  if (errorCode === "UNREGISTERED") return { status: "unregistered", unregisteredAt: requestedAt };

  const reason = `FCM replied ${status} (${errorCode})`;
  if (status >= 400 && status < 500 && status !== 429) return { status: "rejected", reason };

  const retryAfterSec = retryAfterSecSchema.parse(headers.get("Retry-After"));
  return { status: "unavailable", reason, retryAfterMs: retryAfterSec * MS_PER_SECOND };
}

export function createFcmSender(
  { clock }: Context,
  fcm: FcmConfig,
  { timeoutMs }: PushConfig,
): PushSender {
  const client = createGoogleClient(fcm.serviceAccount, { scope: OAUTH_SCOPE, timeoutMs });
  const url = new URL(`/v1/projects/${fcm.serviceAccount.projectId}/messages:send`, fcm.apiUrl);
  return {
    async send(device, message) {
      const requestedAt = clock.now();
      const response = await client.request("POST", url.href, createPayload(device.token, message));
      return toResult(response, requestedAt);
    },
  };
}
