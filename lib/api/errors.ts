import type { ErrorResponse } from "./generated";

/** "unreachable" covers a network failure, a timeout, and a reply that is not from the API. */
type ApiErrorCode = ErrorResponse["code"] | "unreachable";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A link with a malformed id is refused as `invalid_request`. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, "not_found", "invalid_request");
}
