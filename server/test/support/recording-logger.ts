import { createLogger } from "../../src/logger.js";

/** Creates a logger that appends each entry to `lines`, as JSON text. */
export function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger({ level: "debug" }, { write: (line) => lines.push(line) }) };
}
