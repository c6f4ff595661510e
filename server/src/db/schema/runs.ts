import {
  boolean,
  date,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";

export const runTypeEnum = pgEnum("run_type", ["ingestion", "price_check"]);

export interface RunSummary {
  /** Counters by name, e.g. `{ newVideoCount: 3, quotaUnitCount: 27 }`. */
  counts: Record<string, number>;
  /** One message per creator, video or feed that failed while the run continued. */
  failures: string[];
}

export const runs = pgTable(
  "runs",
  {
    id: uuid().primaryKey(),
    type: runTypeEnum().notNull(),
    startedAt: timestamptz().notNull(),
    /** Null while the run is in progress, and after its process was killed. */
    finishedAt: timestamptz(),
    /** Not `jsonb`, which would reorder the counters. */
    summary: json().$type<RunSummary>(),
    error: text(),
  },
  (table) => [index("runs_type_index").on(table.type, table.startedAt)],
);

export const quotaUsages = pgTable("quota_usages", {
  /** In the time zone where the video platform resets its quota. */
  day: date().primaryKey(),
  unitCount: integer().notNull(),
  isExceeded: boolean().notNull().default(false),
});
