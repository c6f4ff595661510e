import type { z } from "zod";
import { loadConfig } from "../config.js";
import type { Context } from "../context.js";
import { databaseConfigSchema, withDatabase } from "../db/client.js";
import { createLogger } from "../logger.js";
import { systemClock } from "../time.js";

/**
 * Runs a command's `action` with a database connection. `configSchemas` names the configuration
 * that the command needs besides DATABASE_URL.
 */
export async function runCommand<Schemas extends Record<string, z.ZodType>>(
  configSchemas: Schemas,
  action: (context: Context, config: z.output<z.ZodObject<Schemas>>) => Promise<void>,
): Promise<void> {
  // Validates both groups together, so that one message lists every problem.
  loadConfig({ ...configSchemas, database: databaseConfigSchema });
  const { database } = loadConfig({ database: databaseConfigSchema });
  const logger = createLogger({ level: "silent" });
  await withDatabase(database.url, logger, (db) => {
    return action({ db, logger, clock: systemClock }, loadConfig(configSchemas));
  });
}
