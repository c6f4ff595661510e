import { numeric, timestamp } from "drizzle-orm/pg-core";
import type { PgNumericBuilderInitial, PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

// Column builders are nouns, as in Drizzle.

export function timestamptz(): PgTimestampBuilderInitial<""> {
  // Millisecond precision matches Date, so a cursor built from a row compares equal to that row.
  return timestamp({ withTimezone: true, precision: 3 });
}

export function money(): PgNumericBuilderInitial<""> {
  return numeric({ precision: 12, scale: 2 });
}
