import { pino, stdSerializers, type DestinationStream, type Logger } from "pino";
import { z } from "zod";
import { unwrapQueryError } from "./db/errors.js";

export type { Logger };

export const logConfigSchema = z
  .object({ LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info") })
  .transform((env) => ({ level: env.LOG_LEVEL }));

/**
 * Keeps an error's type, message and stack only. Library errors attach query parameters, row
 * values, recipients and request headers as extra properties.
 */
function serializeError(error: unknown): unknown {
  const safeError = unwrapQueryError(error);
  if (!(safeError instanceof Error)) return { message: String(safeError) };
  const { type, message, stack } = stdSerializers.err(safeError);
  return { type, message, stack };
}

export function createLogger(
  config: z.output<typeof logConfigSchema>,
  destination?: DestinationStream,
): Logger {
  return pino({ level: config.level, serializers: { error: serializeError } }, destination);
}
