import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import { z } from "zod";
import type { Logger } from "../logger.js";
import { describeError } from "./errors.js";

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const databaseConfigSchema = z
  .object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) })
  .transform((env) => ({ url: env.DATABASE_URL }));

function createConnectionError(url: string, cause: unknown): Error {
  const { host, pathname } = new URL(url);
  const reason = describeError(cause);
  return new Error(
    `cannot reach PostgreSQL at ${host}${pathname} (${reason}); start it or set DATABASE_URL`,
  );
}

/** Opens a connection pool and verifies that the server at `url` replies. */
export async function connectDatabase(url: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event without a listener terminates the process. The pool listens to idle clients
  // only, so a client inside a transaction needs its own listener.
  pool.on("error", (error) => logger.debug({ error }, "idle database connection removed"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "database connection lost"));
  });

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw createConnectionError(url, error);
  }
  return drizzle({ client: pool, casing: "snake_case" });
}

/** Runs `operation` on a new connection pool, and closes the pool afterwards. */
export async function withDatabase<Result>(
  url: string,
  logger: Logger,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await connectDatabase(url, logger);
  try {
    return await operation(db);
  } finally {
    await db.$client.end();
  }
}
