import { getTableName, sql } from "drizzle-orm";
import { once } from "es-toolkit";
import { beforeEach, onTestFinished, vi } from "vitest";
import { clock, db } from "../support/context.js";
import { PROCESS_TIMEOUT_MS } from "../support/processes.js";

// Importing this module prepares a test file for child processes that share its database.

export const POLL_OPTIONS = { timeout: PROCESS_TIMEOUT_MS };

vi.setConfig({ testTimeout: PROCESS_TIMEOUT_MS });

beforeEach(async () => {
  // Child processes read the system clock.
  clock.advance(Date.now() - clock.now().getTime());
  // A worker would run the jobs that an earlier test left in the queue.
  await db.execute(sql`drop schema if exists graphile_worker cascade`);
});

/** Makes a worker run the job `name` now, instead of at its scheduled time. */
export async function queueJob(name) {
  await db.execute(sql`select graphile_worker.add_job(${name}, job_key => ${name})`);
}

/**
 * Locks `table`, which stops each process at its first write to that table. Returns the function
 * that releases the lock.
 */
export async function blockWrites(table) {
  const connection = await db.$client.connect();
  await connection.query(`begin; lock table ${getTableName(table)} in share mode`);
  const unblockWrites = once(() => connection.release(true));
  onTestFinished(unblockWrites);
  return unblockWrites;
}

/** Counts the processes that wait for a lock. PGAPPNAME tells processes apart. */
export async function countBlockedProcesses() {
  const { rowCount } = await db.execute(sql`
    select distinct application_name from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

export function waitUntilBlocked() {
  return vi.waitUntil(async () => (await countBlockedProcesses()) > 0, POLL_OPTIONS);
}
