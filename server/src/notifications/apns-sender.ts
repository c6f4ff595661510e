import { attempt } from "es-toolkit";
import { z } from "zod";
import type { Context } from "../context.js";
import { addMilliseconds, MS_PER_MINUTE, MS_PER_SECOND } from "../time.js";
import { createProviderTokenStore } from "./apns-provider-token.js";
import type { ApnsConfig, PushConfig } from "./config.js";
import { createHttp2Client, type Http2Response } from "./http2-client.js";
import {
  PUSH_TTL_MS,
  type ClosablePushSender,
  type PushMessage,
  type PushResult,
} from "./push-sender.js";

/** Apple asks providers to wait this long after a 5xx response. */
const SERVER_ERROR_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;
const EXPIRED_TOKEN_REASON = "ExpiredProviderToken";

const errorBodySchema = z
  .object({ reason: z.string(), timestamp: z.coerce.date().optional() })
  .catch({ reason: "unknown reason" });

type ApnsError = z.output<typeof errorBodySchema> & { status: number };

function createPayload({ title, body, data }: PushMessage): object {
  // expo-notifications exposes the top-level `body` as `content.data`.
  return { aps: { alert: { title, body }, sound: "default", "thread-id": data.type }, body: data };
}

function parseError({ status, body }: Http2Response): ApnsError {
  const [, json] = attempt((): unknown => JSON.parse(body));
  return { status, ...errorBodySchema.parse(json) };
}

function toFailure(error: ApnsError, requestedAt: Date): PushResult {
  const { status, timestamp = requestedAt } = error;
  if (status === 410) return { status: "unregistered", unregisteredAt: timestamp };

  const reason = `APNs replied ${status} (${error.reason})`;
  if (status >= 500) {
    return { status: "unavailable", reason, retryAfterMs: SERVER_ERROR_RETRY_DELAY_MS };
  }
  const isRetryable = status === 429 || error.reason === EXPIRED_TOKEN_REASON;
  return { status: isRetryable ? "unavailable" : "rejected", reason };
}

export function createApnsSender(
  context: Context,
  apns: ApnsConfig,
  { applicationId, timeoutMs }: PushConfig,
): ClosablePushSender {
  const providerTokens = createProviderTokenStore(context, apns);
  const clients = {
    production: createHttp2Client(apns.urls.production, timeoutMs),
    sandbox: createHttp2Client(apns.urls.sandbox, timeoutMs),
  };

  return {
    async send(device, message) {
      const providerToken = await providerTokens.getToken();
      const requestedAt = context.clock.now();
      const expiresAt = addMilliseconds(requestedAt, PUSH_TTL_MS);
      const response = await clients[device.apnsEnvironment].post({
        path: `/3/device/${device.token}`,
        headers: {
          authorization: `bearer ${providerToken}`,
          "apns-topic": applicationId,
          "apns-push-type": "alert",
          "apns-collapse-id": message.id,
          "apns-expiration": Math.floor(expiresAt.getTime() / MS_PER_SECOND),
        },
        body: JSON.stringify(createPayload(message)),
      });
      if (response.status === 200) return { status: "accepted" };

      const error = parseError(response);
      if (error.reason === EXPIRED_TOKEN_REASON) await providerTokens.discardToken(providerToken);
      return toFailure(error, requestedAt);
    },
    close() {
      for (const client of Object.values(clients)) client.close();
    },
  };
}
