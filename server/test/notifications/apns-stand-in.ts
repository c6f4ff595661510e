import { once } from "node:events";
import { createServer } from "node:http2";
import { json } from "node:stream/consumers";
import { jwtVerify } from "jose";
import { onTestFinished } from "vitest";
import { generateAppleKeyPair } from "../google/credential-files.js";

export const apnsKeyPair = generateAppleKeyPair();

/**
 * Serves APNs' provider API over HTTP/2. Each request is answered by the next function in
 * `replies`, and with 200 when none is left.
 */
export async function startApnsStandIn(replies = []) {
  const requests = [];
  const sessions = [];
  const server = createServer(async (request, response) => {
    const providerToken = request.headers.authorization.replace("bearer ", "");
    const { protectedHeader, payload } = await jwtVerify(providerToken, apnsKeyPair.publicKey);
    const claims = { ...protectedHeader, ...payload };
    requests.push({ headers: request.headers, body: await json(request), providerToken, claims });

    const reply = replies[requests.length - 1];
    if (reply) reply(response);
    else response.end();
  });
  server.on("session", (session) => sessions.push(session));
  await once(server.listen(0, "127.0.0.1"), "listening");

  function stopServer() {
    server.close();
    for (const session of sessions) session.destroy();
  }
  onTestFinished(stopServer);
  return { url: `http://127.0.0.1:${server.address().port}`, requests, sessions, stopServer };
}

export function createErrorReply(status, body) {
  return (response) => response.writeHead(status).end(JSON.stringify(body));
}
