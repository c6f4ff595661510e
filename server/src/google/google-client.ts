import { withTimeout } from "es-toolkit";
import { JWT } from "google-auth-library";
import type { ServiceAccount } from "./service-account.js";

/** google-auth-library requests access tokens here, whatever the key's `token_uri` says. */
const DEFAULT_TOKEN_URL = "https://oauth2.googleapis.com/token";

export interface GoogleResponse {
  status: number;
  headers: Headers;
  data: unknown;
}

interface GoogleClient {
  /** Resolves for every HTTP status. Rejects when authorization or the connection fails. */
  request(method: "GET" | "POST", url: string, data?: object): Promise<GoogleResponse>;
}

/** `timeoutMs` covers the whole of a request, including its access token and response body. */
export function createGoogleClient(
  account: ServiceAccount,
  { scope, timeoutMs }: { scope: string; timeoutMs: number },
): GoogleClient {
  const fetchImplementation: typeof fetch = (url, options) => {
    const isTokenRequest = url instanceof URL && url.href === DEFAULT_TOKEN_URL;
    return fetch(isTokenRequest ? account.tokenUrl : url, options);
  };
  const client = new JWT({
    email: account.email,
    key: account.privateKey,
    scopes: scope,
    transporterOptions: { timeout: timeoutMs, fetchImplementation },
  });

  return {
    request(method, url, data) {
      const options = { method, url, data, validateStatus: () => true };
      return withTimeout(() => client.request<unknown>(options), timeoutMs);
    },
  };
}
