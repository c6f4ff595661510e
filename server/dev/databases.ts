import { sql, type SQL } from "drizzle-orm";
import { withDatabase } from "../src/db/client.js";
import { createLogger } from "../src/logger.js";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/dewly_dev";

/** Returns the URL of the database `name` on the development PostgreSQL server. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function executeAdminQuery(query: SQL): Promise<unknown[]> {
  const logger = createLogger({ level: "silent" });
  const result = await withDatabase(getDatabaseUrl("postgres"), logger, (db) => db.execute(query));
  return result.rows;
}

export async function createDatabaseIfMissing(name: string, template = "template0"): Promise<void> {
  const rows = await executeAdminQuery(sql`select 1 from pg_database where datname = ${name}`);
  if (rows.length > 0) return;
  await executeAdminQuery(
    sql`create database ${sql.identifier(name)} template ${sql.identifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await executeAdminQuery(sql`drop database if exists ${sql.identifier(name)} with (force)`);
}
