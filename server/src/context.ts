import type { Database } from "./db/client.js";
import type { Logger } from "./logger.js";
import type { Clock } from "./time.js";

/** The dependencies that every route, job and command has. */
export interface Context {
  db: Database;
  logger: Logger;
  clock: Clock;
}
