import type { Queryable } from "../db/client.js";
import type { FeedSettings } from "./feed-settings.js";
import type { ImportSummary } from "./import-summary.js";

/** The state that the stages of one import share. Each stage adds its counts to `summary`. */
export interface ImportJob extends FeedSettings {
  transaction: Queryable;
  now: Date;
  summary: ImportSummary;
  /** The links of invalid rows. Their offers are neither updated nor withdrawn. */
  invalidRowLinks: Set<string>;
  onProgress?: (message: string) => void;
}
