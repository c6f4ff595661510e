import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "../../dev/databases.js";
import { withDatabase } from "../../src/db/client.js";
import { applyMigrations } from "../../src/db/migrations.js";
import { createLogger } from "../../src/logger.js";

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const name = `dewly_test_${process.pid}`;
  await createDatabaseIfMissing(name);
  await withDatabase(getDatabaseUrl(name), createLogger({ level: "silent" }), applyMigrations);
  project.provide("templateDatabaseName", name);
  return () => dropDatabase(name);
}
