import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";
import ky from "ky";
import { MS_PER_MINUTE } from "../time.js";

const RESPONSE_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/** Names a failure by its code, e.g. "ECONNREFUSED". The message and the cause may quote the URL. */
function createDownloadError(url: URL, error: unknown): Error {
  const cause = error instanceof Error ? (error.cause ?? error) : undefined;
  const name = cause instanceof Error ? cause.name : "unknown error";
  const code = cause instanceof Error && "code" in cause ? cause.code : undefined;
  return new Error(`download from ${url.host} failed: ${typeof code === "string" ? code : name}`);
}

async function requestFeed(url: URL, signal: AbortSignal): Promise<Response> {
  try {
    // fetch refuses a URL with credentials.
    const requestUrl = url.origin + url.pathname + url.search;
    const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    return await ky(requestUrl, {
      headers: url.username ? { authorization: `Basic ${credentials.toString("base64")}` } : {},
      timeout: RESPONSE_TIMEOUT_MS,
      signal,
      retry: 0,
      throwHttpErrors: false,
    });
  } catch (error) {
    throw createDownloadError(url, error);
  }
}

/** Streams the body of `url`. Errors name its host only, because the rest may hold an API key. */
export async function* downloadFeed(url: URL, signal: AbortSignal): AsyncGenerator<Uint8Array> {
  const response = await requestFeed(url, signal);
  if (response.status !== 200 || !response.body) {
    throw new Error(`download from ${url.host} failed: HTTP ${response.status}`);
  }
  try {
    // ky types the body as the DOM's ReadableStream; at run time it is Node's.
    yield* Readable.fromWeb(response.body as ReadableStream<Uint8Array>, { signal });
  } catch (error) {
    throw createDownloadError(url, error);
  }
}
