import { sql } from "drizzle-orm";
import { insertRows } from "../db/bulk-rows.js";
import { RowError, type FeedRow } from "./feed-row.js";
import type { ImportJob } from "./import-job.js";
import { addSkippedRow } from "./import-summary.js";
import { findLink, parseItem, type FeedItem } from "./parse-item.js";
import { readFeed } from "./read-feed.js";
import { stagedItems } from "./staging-tables.js";

const INSERT_BATCH_SIZE = 1000;
const PROGRESS_INTERVAL_ROWS = 50_000;
const MAX_INVALID_OFFER_COUNT = 50_000;

function parseOrSkipRow(job: ImportJob, row: FeedRow): FeedItem | null {
  try {
    return parseItem(row, job);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    addSkippedRow(job.summary, row.rowNumber, error);
    const link = error.reason === "not_beauty" ? null : findLink(row);
    if (link) job.invalidRowLinks.add(link);
    if (job.invalidRowLinks.size <= MAX_INVALID_OFFER_COUNT) return null;
    const example = `row ${row.rowNumber}: ${error.message}`;
    throw new Error(`over ${MAX_INVALID_OFFER_COUNT} rows are invalid; ${example}`, {
      cause: error,
    });
  }
}

/** Reads the whole feed at `location` into `stagedItems`. */
export async function stageItems(job: ImportJob, location: string): Promise<void> {
  const { transaction, summary } = job;
  const currencies = new Set<string>();
  const batch: (typeof stagedItems.$inferSelect)[] = [];

  for await (const row of readFeed(location)) {
    summary.rowCount += 1;
    if (summary.rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      job.onProgress?.(`${job.retailer}: read ${summary.rowCount} rows`);
    }
    const item = parseOrSkipRow(job, row);
    if (!item) continue;
    if (item.currency) currencies.add(item.currency);
    batch.push({ groupKey: item.groupKey, rowNumber: item.rowNumber, gtin: item.gtin, item });
    if (batch.length === INSERT_BATCH_SIZE) {
      await insertRows(transaction, stagedItems, batch.splice(0));
    }
  }
  await insertRows(transaction, stagedItems, batch);
  await transaction.execute(sql`analyze ${stagedItems}`);
  summary.currencies = [...currencies];
}
