import type { NextFunction, Request, Response } from "express";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];
const LOOPBACK_HOSTNAMES = ["127.0.0.1", "[::1]", "localhost"];

/**
 * The mailbox holds sign-in codes. A web page in a local browser also connects from loopback, so
 * its Origin header is checked too, and its Host header against DNS rebinding.
 */
export function requireLocalClient(request: Request, response: Response, next: NextFunction): void {
  const isLoopbackClient = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? "");
  const isLoopbackHost = LOOPBACK_HOSTNAMES.includes(request.hostname);
  const origin = request.get("Origin");
  const isSameOrigin = origin === undefined || origin === `http://${request.host}`;

  if (isLoopbackClient && isLoopbackHost && isSameOrigin) return next();
  response.status(403).type("text").send("Open the console at localhost, on the server's machine.");
}
