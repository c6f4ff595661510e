export const ERROR_CODES = [
  "invalid_request",
  "invalid_code",
  "invalid_passkey",
  "unauthorized",
  "pro_required",
  "save_limit_reached",
  "not_found",
  "receipt_already_used",
  "payload_too_large",
  "receipt_invalid",
  "subscription_inactive",
  "rate_limited",
  "internal_error",
  "service_unavailable",
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. Its `code` and `message` are safe to send to the client. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends AppError {
  constructor(readonly retryAfterSec: number) {
    super("rate_limited", `rate limit exceeded, retry after ${retryAfterSec} s`);
  }
}
