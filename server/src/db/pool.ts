import pg from "pg";
import type { Logger } from "../logger.js";
import { MS_PER_HOUR } from "../time.js";
import { DatabaseConnectionError, isDatabaseUnavailableError } from "./errors.js";

/** TCP probes detect a host that has disappeared during a long query. */
const KEEP_ALIVE_DELAY_MS = 30_000;

interface DatabaseTimeouts {
  /** For a free or new connection. */
  connectionTimeoutMs: number;
  /** For one statement, including its wait for locks. */
  queryTimeoutMs: number;
}

/** A query and its rollback together time out within the 10 seconds that the app waits. */
export const REQUEST_TIMEOUTS: DatabaseTimeouts = {
  connectionTimeoutMs: 4000,
  queryTimeoutMs: 4000,
};

/** A job's statement can wait for a lock during the whole of another process's job. */
export const JOB_TIMEOUTS: DatabaseTimeouts = {
  connectionTimeoutMs: 10_000,
  queryTimeoutMs: MS_PER_HOUR,
};

export function createPool(url: string, logger: Logger, timeouts: DatabaseTimeouts): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: timeouts.connectionTimeoutMs,
    // The client's timeout covers a server that does not reply. The server's cancels the statement.
    query_timeout: timeouts.queryTimeoutMs,
    statement_timeout: timeouts.queryTimeoutMs,
    // Releases the locks of a client that has disappeared without closing its connection.
    idle_in_transaction_session_timeout: timeouts.queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An "error" event without a listener terminates the process. The pool listens to idle
  // connections only, so one inside a transaction needs its own listener.
  pool.on("error", (error) => logger.debug({ error }, "idle database connection removed"));
  pool.on("connect", (connection) => {
    connection.on("error", (error) => logger.warn({ error }, "database connection lost"));
  });
  return pool;
}

/** Runs `operation` on one connection of `pool`. */
export async function withConnection<Result>(
  pool: pg.Pool,
  operation: (connection: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect().catch((cause: unknown) => {
    throw new DatabaseConnectionError(cause);
  });
  try {
    const result = await operation(connection);
    connection.release();
    return result;
  } catch (error) {
    // `true` closes the connection, which after a timeout can still be inside a transaction.
    connection.release(isDatabaseUnavailableError(error));
    throw error;
  }
}
