import { loadConfig } from "./config.js";
import { databaseConfigSchema, withDatabase } from "./db/client.js";
import { applyMigrations } from "./db/migrations.js";
import { createLogger, logConfigSchema } from "./logger.js";
import { runMain } from "./process.js";

runMain(async () => {
  const config = loadConfig({ database: databaseConfigSchema, log: logConfigSchema });
  const logger = createLogger(config.log);
  await withDatabase(config.database.url, logger, applyMigrations);
  logger.info("database schema is up to date");
});
