import { sql } from "drizzle-orm";
import type { Queryable } from "./client.js";

/** Waits until no other transaction holds the lock `name`, and holds it until `transaction` ends. */
export async function acquireLock(transaction: Queryable, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
}
