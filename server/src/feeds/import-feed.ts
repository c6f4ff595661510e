import type { Context } from "../context.js";
import { acquireLock } from "../db/locks.js";
import { preferIndexScans } from "../db/bulk-rows.js";
import { lockCatalog } from "../products/catalog-lock.js";
import { parseFeedSettings, type FeedSettings } from "./feed-settings.js";
import type { ImportJob } from "./import-job.js";
import { countSkippedRows, createImportSummary, type ImportSummary } from "./import-summary.js";
import { matchProducts } from "./match-products.js";
import { stageItems } from "./stage-items.js";
import { createStagingTables } from "./staging-tables.js";
import { updateProducts } from "./update-products.js";

interface ImportOptions extends FeedSettings {
  /** A file path or an http(s) URL. */
  location: string;
  onProgress?: (message: string) => void;
}

/** Throws unless a feed without a usable row is a readable feed of other goods. */
function assertReadableFeed({ rowCount, skipped }: ImportSummary): void {
  if (rowCount === 0) throw new Error("the feed has no rows");
  const example = skipped.find(({ reason }) => reason !== "not_beauty")?.examples[0];
  if (example) {
    throw new Error(`no row could be imported; row ${example.rowNumber}: ${example.message}`);
  }
}

/**
 * Imports a retailer's complete feed in one transaction, so that a failure changes nothing.
 * The caller runs `refreshCatalog` afterwards.
 */
export async function importFeed(
  { db, clock }: Context,
  options: ImportOptions,
): Promise<ImportSummary> {
  const { location, onProgress } = options;
  const settings = parseFeedSettings(options);
  const summary = createImportSummary();

  await db.transaction(async (transaction) => {
    // Taken before the download, so that a slow import cannot overwrite a later one's prices.
    await acquireLock(transaction, `feed_import:${settings.retailer}`);
    const job: ImportJob = {
      ...settings,
      transaction,
      now: clock.now(),
      summary,
      invalidRowLinks: new Set(),
      onProgress,
    };
    await createStagingTables(transaction);
    await stageItems(job, location);
    if (countSkippedRows(summary) === summary.rowCount) {
      assertReadableFeed(summary);
      return;
    }

    await lockCatalog(transaction);
    await preferIndexScans(transaction);
    onProgress?.(`${job.retailer}: matching products`);
    await matchProducts(job);
    onProgress?.(`${job.retailer}: updating offers`);
    await updateProducts(job);
  });
  return summary;
}
