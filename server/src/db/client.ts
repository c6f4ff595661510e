import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type pg from "pg";
import { z } from "zod";
import type { Logger } from "../logger.js";
import { describeError } from "./errors.js";
import { createPool, JOB_TIMEOUTS, withConnection } from "./pool.js";

const CASING = "snake_case";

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

function createDatabase(pool: pg.Pool): Database {
  const db = drizzle({ client: pool, casing: CASING });
  // Given a pool, Drizzle 0.45 never releases a connection whose BEGIN fails, so each outage would
  // leave the pool with fewer connections.
  db.transaction = (operation, config) => {
    return withConnection(pool, (connection) => {
      return drizzle({ client: connection, casing: CASING }).transaction(operation, config);
    });
  };
  return db;
}

/** Opens a connection pool and verifies that the server at `url` replies. */
export async function connectDatabase(
  url: string,
  logger: Logger,
  timeouts = JOB_TIMEOUTS,
): Promise<Database> {
  const pool = createPool(url, logger, timeouts);
  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw createConnectionError(url, error);
  }
  return createDatabase(pool);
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
