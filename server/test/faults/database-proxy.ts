import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";
import { databaseUrl } from "../support/context.js";

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Starts a loopback TCP proxy for the test database, which a test makes fail and recover. */
export async function startDatabaseProxy() {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let state = "forwarding";

  function forwardData(source, destination) {
    sockets.add(source);
    source.on("data", (chunk) => {
      if (state === "forwarding") destination.write(chunk);
    });
    source.on("error", () => destination.destroy());
    source.on("close", () => destination.destroy());
  }

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((clientSocket) => {
    if (state === "down") return clientSocket.destroy();
    const databaseSocket = connect(target.port || DEFAULT_POSTGRESQL_PORT, target.hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    closeConnections();
  });

  const url = new URL(target);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** Closes every open and new connection, as a stopped server does. */
    disconnect() {
      state = "down";
      closeConnections();
    },
    /** Keeps connections open and accepts new ones, but discards their data. */
    stall() {
      state = "stalled";
    },
    resume() {
      state = "forwarding";
    },
  };
}
