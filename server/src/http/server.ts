import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Above load balancers' usual 60 seconds, so that none reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export async function startServer(
  app: RequestListener,
  address: { host: string; port: number },
): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(address.port, address.host), "listening");
  return server;
}

/** Stops accepting connections, and gives requests in progress `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function stopServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearTimeout(timeout);
}
