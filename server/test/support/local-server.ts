import { onTestFinished } from "vitest";
import { startServer } from "../../src/http/server.js";

/** Serves `app` on a free loopback port until the test ends, and returns its origin. */
export async function startLocalServer(app) {
  const server = await startServer(app, { host: "127.0.0.1", port: 0 });
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
