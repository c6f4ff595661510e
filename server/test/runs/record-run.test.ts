import { expect, it } from "vitest";
import { runs } from "../../src/db/schema/runs.js";
import { recordRun } from "../../src/runs/record-run.js";
import { MS_PER_DAY } from "../../src/time.js";
import { clock, context, db } from "../support/context.js";

async function recordFailures(failures) {
  await recordRun(context, "ingestion", async () => ({ counts: {}, failures }));
  const [run] = await db.select().from(runs);
  return run.summary.failures;
}

it("stores the error of a failed run, and rethrows it", async () => {
  const run = recordRun(context, "ingestion", () => Promise.reject(new Error("disk full")));

  await expect(run).rejects.toThrow("disk full");
  expect(await db.select().from(runs)).toMatchObject([{ error: "disk full", summary: null }]);
});

it("stores the first 50 failures, and the number of others", async () => {
  const storedFailures = await recordFailures(Array(60).fill("timeout"));

  expect(storedFailures.slice(49)).toEqual(["timeout", "and 10 more"]);
});

it("stores a failure that contains a NUL byte", async () => {
  expect(await recordFailures(["bad\0 reply"])).toEqual(["bad reply"]);
});

it("deletes runs after 90 days", async () => {
  await recordFailures([]);
  clock.advance(91 * MS_PER_DAY);

  await recordFailures([]);

  expect(await db.$count(runs)).toBe(1);
});
