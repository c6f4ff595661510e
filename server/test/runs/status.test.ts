import { describe, expect, it } from "vitest";
import { createStatusCommand } from "../../src/cli/status-command.js";
import { feeds } from "../../src/db/schema/offers.js";
import { runs } from "../../src/db/schema/runs.js";
import { MS_PER_HOUR, subtractMilliseconds } from "../../src/time.js";
import { buildChannel, replyWithError, startWithCreators } from "../ingestion/support.js";
import { createReport } from "../review/support.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createMention } from "../support/factories.js";
import { executeCommand } from "../support/execute-command.js";

function showStatus() {
  return executeCommand(createStatusCommand(), ["show"]);
}

async function createRun(type, { ageHours = 0, ...values } = {}) {
  const time = subtractMilliseconds(clock.now(), ageHours * MS_PER_HOUR);
  const summary = { counts: {}, failures: [] };
  const run = { id: crypto.randomUUID(), type, startedAt: time, finishedAt: time, summary };
  await db.insert(runs).values({ ...run, ...values });
}

async function createFeed(values) {
  const url = "https://feeds.example/secret-key.csv";
  await db.insert(feeds).values({ retailer: "Glowmart", url, ...values });
}

describe("output", () => {
  it("shows runs, failures, quota, stale feeds without their URLs, and open reports", async () => {
    const summary = {
      counts: { newVideoCount: 3, newMentionCount: 0 },
      failures: ["video a: timeout"],
    };
    await createRun("ingestion", { ageHours: 2, summary });
    await createRun("ingestion", { ageHours: 1, summary: null, error: "disk full" });
    await createRun("ingestion", { summary: null, finishedAt: null });
    await createFeed({ checkedAt: getDaysAgo(2), lastError: "HTTP 503" });
    await createReport(await createMention());

    const { stdout } = await showStatus();

    expect(stdout).toEqual([
      "Last ingestions:",
      "  2027-01-09 12:00 UTC  running or interrupted",
      "  2027-01-09 11:00 UTC  failed: disk full",
      "  2027-01-09 10:00 UTC  completed with failures in 0 s: 3 new videos",
      "Failures in the last completed ingestion:",
      "  video a: timeout",
      "YouTube quota units used today: 0",
      "",
      "Last price checks: none",
      "Failures in the last completed price check: none",
      "Stale feeds:",
      "  Glowmart  last read: 2027-01-07 12:00 UTC  HTTP 503",
      "",
      "Open reports: 1",
    ]);
  });

  it("shows an exceeded quota", async () => {
    const { runIngestion, overrides } = await startWithCreators([buildChannel()]);
    overrides.set("/", replyWithError(403, "quotaExceeded"));
    await runIngestion();

    const { stdout } = await showStatus();

    expect(stdout).toContain(
      "YouTube quota units used today: 2 (exceeded until midnight Pacific Time)",
    );
  });
});

describe("exit status", () => {
  it.each([
    [3, 24, undefined],
    [3.1, 24, "overdue: no ingestion completed in the last 3 hours"],
    [3, 24.1, "overdue: no price check completed in the last 24 hours"],
  ])(
    "%d hours after an ingestion and %d after a price check, the error is %s",
    async (ingestionAge, priceCheckAge, expectedMessage) => {
      await createRun("ingestion", { ageHours: ingestionAge });
      await createRun("price_check", { ageHours: priceCheckAge });

      expect((await showStatus()).errorMessage).toBe(expectedMessage);
    },
  );

  it.each([{ error: "disk full" }, { finishedAt: null }])(
    "does not count a run with %j",
    async (values) => {
      await createRun("ingestion", { summary: null, ...values });

      expect((await showStatus()).errorMessage).toContain("no ingestion completed");
    },
  );

  it("fails when ingestion completes but every poll fails", async () => {
    const { runIngestion, overrides } = await startWithCreators([buildChannel()]);
    overrides.set("/", replyWithError(400, "keyInvalid"));
    await runIngestion();

    expect((await showStatus()).errorMessage).toContain("no creator was polled successfully");
  });

  it.each([
    [0.5, undefined],
    [2, "overdue: the feed of Glowmart was not read in the last 24 hours"],
  ])(
    "with a feed that has failed for %d days, the error is %s",
    async (ageDays, expectedMessage) => {
      await createRun("ingestion");
      await createRun("price_check");
      await createFeed({ checkedAt: getDaysAgo(ageDays), lastError: "HTTP 503" });

      expect((await showStatus()).errorMessage).toBe(expectedMessage);
    },
  );
});
