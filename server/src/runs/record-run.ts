import { randomUUID } from "node:crypto";
import { eq, lt } from "drizzle-orm";
import type { Context } from "../context.js";
import { describeError } from "../db/errors.js";
import { runs, type RunSummary } from "../db/schema/runs.js";
import { toStorableText } from "../db/storable-text.js";
import { MS_PER_DAY, subtractMilliseconds } from "../time.js";

const HISTORY_DURATION_MS = 90 * MS_PER_DAY;
const MAX_STORED_FAILURE_COUNT = 50;

export type RunType = typeof runs.$inferSelect.type;

function toStoredSummary({ counts, failures }: RunSummary): RunSummary {
  const storedFailures = failures.slice(0, MAX_STORED_FAILURE_COUNT).map(toStorableText);
  const omittedCount = failures.length - storedFailures.length;
  if (omittedCount > 0) storedFailures.push(`and ${omittedCount} more`);
  return { counts, failures: storedFailures };
}

/** Runs `operation` and stores its outcome in the run history that `status show` reads. */
export async function recordRun<Summary extends RunSummary>(
  { db, clock }: Context,
  type: RunType,
  operation: () => Promise<Summary>,
): Promise<Summary> {
  const id = randomUUID();
  await db
    .delete(runs)
    .where(lt(runs.startedAt, subtractMilliseconds(clock.now(), HISTORY_DURATION_MS)));
  await db.insert(runs).values({ id, type, startedAt: clock.now() });
  try {
    const summary = await operation();
    const success = { finishedAt: clock.now(), summary: toStoredSummary(summary) };
    await db.update(runs).set(success).where(eq(runs.id, id));
    return summary;
  } catch (error) {
    const failure = { finishedAt: clock.now(), error: toStorableText(describeError(error)) };
    await db.update(runs).set(failure).where(eq(runs.id, id));
    throw error;
  }
}
