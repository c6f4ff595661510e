import { sumBy } from "es-toolkit";
import type { RowError, SkipReason } from "./feed-row.js";

const MAX_EXAMPLE_COUNT = 10;

interface SkippedRows {
  reason: SkipReason;
  rowCount: number;
  /** The first rows that were skipped for `reason`. */
  examples: { rowNumber: number; message: string }[];
}

export interface ImportSummary {
  rowCount: number;
  /** Products that the import added to the catalog. */
  createdCount: number;
  /** Products of the feed that the catalog already had. */
  updatedCount: number;
  offerCount: number;
  withdrawnCount: number;
  heldCount: number;
  /** The currencies in which the feed's prices were read. */
  currencies: string[];
  skipped: SkippedRows[];
}

export function createImportSummary(): ImportSummary {
  return {
    rowCount: 0,
    createdCount: 0,
    updatedCount: 0,
    offerCount: 0,
    withdrawnCount: 0,
    heldCount: 0,
    currencies: [],
    skipped: [],
  };
}

export function addSkippedRow(
  summary: ImportSummary,
  rowNumber: number,
  { reason, message }: RowError,
): void {
  let skipped = summary.skipped.find((entry) => entry.reason === reason);
  if (!skipped) {
    skipped = { reason, rowCount: 0, examples: [] };
    summary.skipped.push(skipped);
  }
  skipped.rowCount += 1;
  if (skipped.examples.length < MAX_EXAMPLE_COUNT) skipped.examples.push({ rowNumber, message });
}

export function countSkippedRows(summary: ImportSummary): number {
  return sumBy(summary.skipped, (entry) => entry.rowCount);
}

function formatSkippedRows({ reason, rowCount, examples }: SkippedRows): string[] {
  const lines = examples.map(({ rowNumber, message }) => `  row ${rowNumber}: ${message}`);
  if (rowCount > examples.length) lines.push(`  and ${rowCount - examples.length} more`);
  return [`Skipped, ${reason.replaceAll("_", " ")}: ${rowCount}`, ...lines];
}

export function formatImportSummary(summary: ImportSummary): string[] {
  const { offerCount, withdrawnCount, heldCount, currencies } = summary;
  const currencyNote = currencies.length > 0 ? ` in ${currencies.join(" and ")}` : "";
  return [
    `Rows: ${summary.rowCount} read, ${countSkippedRows(summary)} skipped`,
    `Products: ${summary.createdCount} created, ${summary.updatedCount} updated`,
    `Offers: ${offerCount} checked${currencyNote}, ${withdrawnCount} withdrawn, ${heldCount} held`,
    ...summary.skipped.flatMap(formatSkippedRows),
  ];
}
