import { lowerCase } from "es-toolkit";
import type { RunSummary } from "../db/schema/runs.js";
import { MS_PER_SECOND } from "../time.js";
import type { Run, Status } from "./status.js";

/** Formats e.g. "2027-01-09 12:00 UTC". */
export function formatTime(time: Date | null): string {
  return time ? `${time.toISOString().slice(0, 16).replace("T", " ")} UTC` : "never";
}

function formatCount(name: string, count: number): string {
  const noun = lowerCase(name.replace(/Count$/, ""));
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

/** Formats the non-zero counters, e.g. `{ newVideoCount: 3 }` as "3 new videos". */
export function formatCounts(counts: RunSummary["counts"]): string {
  const phrases = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => formatCount(name, count));
  return phrases.join(", ") || "nothing to do";
}

function formatOutcome({ startedAt, finishedAt, summary, error }: Run): string {
  if (!finishedAt) return "running or interrupted";
  if (!summary) return `failed: ${error}`;
  const durationSec = Math.round((finishedAt.getTime() - startedAt.getTime()) / MS_PER_SECOND);
  const outcome = summary.failures.length > 0 ? "completed with failures" : "completed";
  return `${outcome} in ${durationSec} s: ${formatCounts(summary.counts)}`;
}

function formatSection(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [`${title}:`, ...lines.map((line) => `  ${line}`)] : [`${title}: none`];
}

function formatRuns(name: string, latestRuns: Run[]): string[] {
  const runLines = latestRuns.map((run) => `${formatTime(run.startedAt)}  ${formatOutcome(run)}`);
  const failures = latestRuns.find((run) => run.summary)?.summary?.failures ?? [];
  return [
    ...formatSection(`Last ${name}s`, runLines),
    ...formatSection(`Failures in the last completed ${name}`, failures),
  ];
}

/** Returns the lines that `status show` prints. */
export function formatStatus(status: Status): string[] {
  const quotaNote = status.quota.isExceeded ? " (exceeded until midnight Pacific Time)" : "";
  const feedLines = status.staleFeeds.map(({ retailer, checkedAt, lastError }) => {
    return `${retailer}  last read: ${formatTime(checkedAt)}  ${lastError ?? ""}`.trimEnd();
  });
  return [
    ...formatRuns("ingestion", status.ingestionRuns),
    `YouTube quota units used today: ${status.quota.unitCount}${quotaNote}`,
    "",
    ...formatRuns("price check", status.priceCheckRuns),
    ...formatSection("Stale feeds", feedLines),
    "",
    `Open reports: ${status.openReportCount}`,
  ];
}
