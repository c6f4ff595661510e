import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function startServer(
  app: RequestListener,
  address: { host: string; port: number },
): Promise<Server> {
  const server = createServer(app).listen(address.port, address.host);
  await once(server, "listening");
  return server;
}

/** Stops accepting connections, and gives requests in progress `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function stopServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearTimeout(timeout);
}
