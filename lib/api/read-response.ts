import { setServerReachable } from "../stores/connection";
import { ApiError } from "./errors";
import type { ErrorResponse } from "./generated";

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorResponse;
  response: Response;
}

function reportUnreachable(cause: unknown): never {
  if (cause instanceof ApiError) throw cause;
  setServerReachable(false);
  throw new ApiError("unreachable", `API is unreachable: ${String(cause)}`);
}

/** Resolves to the body of a successful reply, and throws `ApiError` otherwise. */
export async function readResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(reportUnreachable);
  // openapi-fetch sets `data` exactly when the status is 2xx.
  if (response.ok) return data as Data;
  // A proxy's error page has no error code.
  if (!error?.code) reportUnreachable(`HTTP status ${response.status}`);
  throw new ApiError(error.code, error.message);
}
