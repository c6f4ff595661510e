import { createHash } from "node:crypto";
import { getTableName } from "drizzle-orm";
import type { Request, RequestHandler } from "express";
import ipaddr from "ipaddr.js";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import type { Database } from "../db/client.js";
import { rateLimits } from "../db/schema/rate-limits.js";
import { AppError, RateLimitError } from "../errors.js";
import { MS_PER_SECOND } from "../time.js";

interface RateLimiter {
  /** Counts one request for `key`. Throws `RateLimitError` when `key` is over the limit. */
  consume(key: string): Promise<void>;
}

interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSec: number;
}

async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new RateLimitError(Math.ceil(rejection.msBeforeNext / MS_PER_SECOND));
    }
    throw new AppError("service_unavailable", "database is unavailable", { cause: rejection });
  }
}

/**
 * The client's address, as resolved through `TRUSTED_PROXY_COUNT` proxies. For IPv6 it is the /64
 * network, because one client can use every address in it.
 */
export function getClientAddress(request: Request): string {
  // Express has no address for a socket that is already closed.
  const address = request.ip ?? "disconnected";
  const isIpv6 = ipaddr.IPv6.isValid(address) && !ipaddr.IPv6.parse(address).isIPv4MappedAddress();
  return isIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}

/** Creates a limiter whose counters are shared by all API processes. */
export function createSharedRateLimiter(db: Database, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSec,
  });
  return {
    // Hashing bounds the key's length, and stores no e-mail or IP address in plain text.
    consume: (key) => consumePoint(limiter, createHash("sha256").update(key).digest("hex")),
  };
}

/** Limits requests per client and process, without a database query. */
export function limitRequestRate(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    await consumePoint(limiter, getClientAddress(request));
    next();
  };
}
