import assert from "node:assert";
import type { Server } from "node:net";
import { networkInterfaces } from "node:os";

export const LOOPBACK_HOST = "127.0.0.1";

/** Returns the address at which a phone on the same network reaches this machine. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanAddress?.address ?? LOOPBACK_HOST;
}

export function getPort(server: Server): number {
  const address = server.address();
  assert(address && typeof address === "object", "server is not listening on a TCP port");
  return address.port;
}

export interface ServerUrls {
  /** For phones and browsers. */
  publicUrl: string;
  /** For this process's own requests, and for the console. */
  loopbackUrl: string;
}

export function getServerUrls(server: Server, publicHost: string): ServerUrls {
  const port = getPort(server);
  return {
    publicUrl: `http://${publicHost}:${port}`,
    loopbackUrl: `http://${LOOPBACK_HOST}:${port}`,
  };
}
