import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach, inject } from "vitest";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "../../dev/databases.js";
import { connectDatabase } from "../../src/db/client.js";
import { createLogger } from "../../src/logger.js";
import { addMilliseconds, MS_PER_DAY, subtractMilliseconds } from "../../src/time.js";

// Importing this module gives a test file its own database. Each test starts with empty tables
// and the clock at START_TIME.

const START_TIME = new Date("2027-01-09T12:00:00Z");
let currentTime = START_TIME;

export const clock = {
  now: () => currentTime,
  advance(durationMs) {
    currentTime = addMilliseconds(currentTime, durationMs);
  },
};

export function getDaysAgo(dayCount) {
  return subtractMilliseconds(currentTime, dayCount * MS_PER_DAY);
}

const templateName = inject("templateDatabaseName");
const databaseName = `${templateName}_${randomBytes(4).toString("hex")}`;
await createDatabaseIfMissing(databaseName, templateName);

const logger = createLogger({ level: "silent" });
export const databaseUrl = getDatabaseUrl(databaseName);
export const db = await connectDatabase(databaseUrl, logger);
export const context = { db, logger, clock };

const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
const deleteStatements = tables.rows.map((row) => `delete from "${row.tablename}"`).join(";");

beforeEach(async () => {
  currentTime = START_TIME;
  await db.$client.query(deleteStatements);
});

afterAll(async () => {
  await db.$client.end();
  await dropDatabase(databaseName);
});
