import ky, { HTTPError, TimeoutError, type ShouldRetryState } from "ky";
import type { z } from "zod";
import { describeError } from "../db/errors.js";
import { fetchWithBody } from "../http/fetch-with-body.js";
import type { YouTubeConfig } from "./config.js";
import { QuotaExceededError } from "./video-platform.js";
import { errorReplySchema } from "./youtube-schemas.js";

const MAX_RETRY_COUNT = 2;
const MAX_RETRY_AFTER_MS = 30_000;
const RATE_LIMIT_REASONS = ["rateLimitExceeded", "userRateLimitExceeded"];

export interface RequestTiming {
  timeoutMs?: number;
  /** The delay before the first retry. It doubles for each further one. */
  retryDelayMs?: number;
}

type SendRequest = (
  resource: string,
  parameters: Record<string, string | number | undefined>,
) => Promise<unknown>;

/** Has no `cause`: the HTTP client's errors contain the request URL, and with it the API key. */
export class YouTubeError extends Error {
  constructor(
    message: string,
    /** The API's own error reason, e.g. "playlistNotFound". */
    readonly reason?: string,
  ) {
    super(message);
  }
}

async function readErrorReply(error: unknown): Promise<z.output<typeof errorReplySchema>> {
  const response = error instanceof HTTPError ? error.response.clone() : undefined;
  return errorReplySchema.parse(await response?.json().catch(() => undefined));
}

/** YouTube reports a rate limit with status 403. Undefined leaves the decision to ky's defaults. */
async function shouldRetry({ error }: ShouldRetryState): Promise<true | undefined> {
  const { reason = "" } = await readErrorReply(error);
  return RATE_LIMIT_REASONS.includes(reason) || undefined;
}

function describeRequestError(error: unknown): string {
  if (error instanceof HTTPError) return `HTTP ${error.response.status}`;
  if (error instanceof TimeoutError) return "timeout";
  if (error instanceof SyntaxError) return "the reply is not JSON";
  // The message of a network error is "fetch failed"; its cause has the detail.
  return describeError(error instanceof Error ? (error.cause ?? error) : error);
}

/** Returns a function that requests one resource, with retries, and returns the reply's JSON. */
export function createRequestSender(
  { apiKey, apiUrl }: YouTubeConfig,
  { timeoutMs = 10_000, retryDelayMs = 500 }: RequestTiming,
): SendRequest {
  const client = ky.create({
    prefixUrl: apiUrl,
    fetch: fetchWithBody,
    timeout: timeoutMs,
    retry: {
      limit: MAX_RETRY_COUNT,
      delay: (retryCount) => retryDelayMs * 2 ** (retryCount - 1),
      maxRetryAfter: MAX_RETRY_AFTER_MS,
      retryOnTimeout: true,
      shouldRetry,
    },
  });

  return async (resource, parameters) => {
    try {
      return await client.get(resource, { searchParams: { ...parameters, key: apiKey } }).json();
    } catch (error) {
      const { reason, message } = await readErrorReply(error);
      if (reason === "quotaExceeded") throw new QuotaExceededError();
      const detail = [describeRequestError(error), reason, message].filter(Boolean).join(": ");
      const safeDetail = detail.replaceAll(apiKey, "[redacted]");
      throw new YouTubeError(`YouTube ${resource} request failed: ${safeDetail}`, reason);
    }
  };
}
