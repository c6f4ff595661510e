import createClient, { type Client } from "openapi-fetch";
import type { Session, SessionStore } from "../stores/session";
import { hasErrorCode } from "./errors";
import type { paths } from "./generated";
import { readResponse } from "./read-response";

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  sessionStore: SessionStore;
  onSessionExpired: () => void;
}

function fetchWithTimeout(request: Request): Promise<Response> {
  return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

function fetchWithToken(request: Request, { accessToken }: Session): Promise<Response> {
  const authorizedRequest = request.clone();
  authorizedRequest.headers.set("Authorization", `Bearer ${accessToken}`);
  return fetchWithTimeout(authorizedRequest);
}

/** Creates a client that sends the access token, and answers a 401 with one refresh and one retry. */
export function createApiClient({
  baseUrl,
  sessionStore,
  onSessionExpired,
}: ApiClientOptions): ApiClient {
  const anonymousClient = createClient<paths>({ baseUrl, fetch: fetchWithTimeout });
  const getSession = (): Session | null => sessionStore.getState().session;
  let pendingRefresh: Promise<void> | undefined;

  // The user may sign out during the request, so each write checks that `session` is still current.
  async function refreshSession(session: Session): Promise<void> {
    try {
      const body = { refreshToken: session.refreshToken };
      const tokens = await readResponse(anonymousClient.POST("/auth/refresh", { body }));
      if (getSession() === session) sessionStore.setState({ session: { ...session, ...tokens } });
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
      if (getSession() !== session) return;
      sessionStore.setState({ session: null });
      onSessionExpired();
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function fetchWithSession(request: Request): Promise<Response> {
    const session = getSession();
    if (!session) return fetchWithTimeout(request);

    const response = await fetchWithToken(request, session);
    if (response.status !== 401) return response;

    if (getSession() === session) {
      pendingRefresh ??= refreshSession(session);
      await pendingRefresh;
    }
    const currentSession = getSession();
    const isSameUser = currentSession?.userId === session.userId;
    return isSameUser ? fetchWithToken(request, currentSession) : response;
  }

  return createClient<paths>({ baseUrl, fetch: fetchWithSession });
}
