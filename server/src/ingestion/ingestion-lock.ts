import type { Database } from "../db/client.js";

const LOCK_KEY = "hashtext('ingestion')";

/**
 * Runs `operation` while no other process runs an ingestion, and calls `onWait` if one does. The
 * lock belongs to a connection, so PostgreSQL releases it when its process is killed.
 */
export async function withIngestionLock<Result>(
  db: Database,
  operation: () => Promise<Result>,
  onWait: () => void,
): Promise<Result> {
  const connection = await db.$client.connect();
  try {
    const { rows } = await connection.query<{ acquired: boolean }>(
      `select pg_try_advisory_lock(${LOCK_KEY}) as acquired`,
    );
    if (!rows[0]?.acquired) {
      onWait();
      await connection.query(`select pg_advisory_lock(${LOCK_KEY})`);
    }
    return await operation();
  } finally {
    // `true` closes the connection, and with it the lock, instead of returning it to the pool.
    connection.release(true);
  }
}
