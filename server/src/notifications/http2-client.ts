import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from "node:http2";
import { text } from "node:stream/consumers";
import { TimeoutError, withTimeout } from "es-toolkit";
import { MS_PER_MINUTE } from "../time.js";

/** Networks drop idle connections without notice, and the next request would time out. */
const IDLE_TIMEOUT_MS = 4 * MS_PER_MINUTE;

interface Http2Request {
  path: string;
  headers: OutgoingHttpHeaders;
  body: string;
}

export interface Http2Response {
  status: number;
  body: string;
}

interface Http2Client {
  post(request: Http2Request): Promise<Http2Response>;
  close(): void;
}

function openSession(origin: string): ClientHttp2Session {
  // APNs allows one stream until a request has authenticated, and refuses any others.
  const session = connect(origin, { peerMaxConcurrentStreams: 1 });
  session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
  // Each open stream receives the error too. Without a listener it would terminate the process.
  session.on("error", () => undefined);
  return session;
}

async function sendRequest(
  session: ClientHttp2Session,
  request: Http2Request,
): Promise<Http2Response> {
  const stream = session.request({ ":method": "POST", ":path": request.path, ...request.headers });
  let status: number | undefined;
  stream.on("response", (headers) => (status = headers[":status"]));
  const body = await text(stream.end(request.body));
  if (status === undefined) throw new Error("HTTP/2 stream closed without a response");
  return { status, body };
}

/** Sends requests to `origin` over one connection, which is reopened when needed. */
export function createHttp2Client(origin: string, timeoutMs: number): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      currentSession = openSession(origin);
    }
    return currentSession;
  }

  return {
    async post(request) {
      const session = getSession();
      try {
        return await withTimeout(() => sendRequest(session, request), timeoutMs);
      } catch (error) {
        // A connection that has stopped replying still counts as open.
        if (error instanceof TimeoutError) session.destroy();
        throw error;
      }
    },
    close: () => currentSession?.close(),
  };
}
