import type { ErrorRequestHandler } from "express";
import { z } from "zod";
import { isDatabaseUnavailableError } from "../db/errors.js";
import { AppError, RateLimitError, type ErrorCode } from "../errors.js";
import type { Logger } from "../logger.js";

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_passkey: 400,
  unauthorized: 401,
  pro_required: 403,
  save_limit_reached: 403,
  not_found: 404,
  receipt_already_used: 409,
  payload_too_large: 413,
  receipt_invalid: 422,
  subscription_inactive: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (isDatabaseUnavailableError(error)) {
    return new AppError("service_unavailable", "database is unavailable");
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) return new AppError("internal_error", "internal server error");
  const code = requestError.status === 413 ? "payload_too_large" : "invalid_request";
  return new AppError(code, requestError.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message } = toAppError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) logger.error({ error, path: request.path }, "request failed");
    if (error instanceof RateLimitError) response.set("Retry-After", String(error.retryAfterSec));
    response.status(status).json({ code, message });
  };
}
