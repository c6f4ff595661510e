import type { Context } from "../../src/context.js";
import type { RunSummary } from "../../src/db/schema/runs.js";
import { MS_PER_DAY, subtractMilliseconds } from "../../src/time.js";

/** Returns `context` with its clock stopped `daysAgo` days in the past. */
export function createPastContext(context: Context, daysAgo: number): Context {
  const pastTime = subtractMilliseconds(context.clock.now(), daysAgo * MS_PER_DAY);
  return { ...context, clock: { now: () => pastTime } };
}

/** A run continues after a creator or a feed fails, which would leave the demo data incomplete. */
export function assertRunSucceeded({ failures }: RunSummary): void {
  if (failures.length > 0) throw new Error(`cannot load the demo data: ${failures.join("; ")}`);
}
