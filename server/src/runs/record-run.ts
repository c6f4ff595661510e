import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../context.js";
import { describeError } from "../db/errors.js";
import { runs, type RunSummary } from "../db/schema/runs.js";

export type RunType = typeof runs.$inferSelect.type;

/** Runs `operation` and stores its outcome in the run history that `status show` reads. */
export async function recordRun<Summary extends RunSummary>(
  { db, clock }: Context,
  type: RunType,
  operation: () => Promise<Summary>,
): Promise<Summary> {
  const id = randomUUID();
  await db.insert(runs).values({ id, type, startedAt: clock.now() });
  try {
    const summary = await operation();
    await db.update(runs).set({ finishedAt: clock.now(), summary }).where(eq(runs.id, id));
    return summary;
  } catch (error) {
    const failure = { finishedAt: clock.now(), error: describeError(error) };
    await db.update(runs).set(failure).where(eq(runs.id, id));
    throw error;
  }
}
