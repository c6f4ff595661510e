import { and, desc, eq, exists, inArray, lte, or, type SQL } from "drizzle-orm";
import { groupBy } from "es-toolkit";
import type { Database, Queryable } from "../db/client.js";
import { sessions } from "../db/schema/auth.js";
import { devices } from "../db/schema/notifications.js";
import { users } from "../db/schema/users.js";
import { AppError } from "../errors.js";
import type { Session } from "../http/route.js";
import type { PushDevice } from "./push-sender.js";

/** Bounds the requests that one notification causes. */
const MAX_DEVICES_PER_USER = 10;

export interface UnregisteredDevice {
  token: string;
  unregisteredAt: Date;
}

async function deleteExcessDevices(db: Queryable, userId: string): Promise<void> {
  const excessTokens = db
    .select({ token: devices.token })
    .from(devices)
    .where(eq(devices.userId, userId))
    .orderBy(desc(devices.registeredAt))
    .offset(MAX_DEVICES_PER_USER);
  await db.delete(devices).where(inArray(devices.token, excessTokens));
}

/** Makes `device` the only device of `session`, and takes it from any other session. */
export async function registerDevice(
  db: Database,
  session: Session,
  device: PushDevice,
  now: Date,
): Promise<void> {
  const { sessionId, userId } = session;
  const row = { ...device, sessionId, userId, registeredAt: now };
  await db.transaction(async (transaction) => {
    // The lock serializes one session's registrations and its sign-out.
    const locked = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for("update");
    if (locked.length === 0) throw new AppError("unauthorized", "session has ended");
    await transaction.delete(devices).where(eq(devices.sessionId, sessionId));
    await transaction
      .insert(devices)
      .values(row)
      .onConflictDoUpdate({ target: devices.token, set: row });
  });
  await deleteExcessDevices(db, userId);
}

export async function getDevicesByUserId(
  db: Queryable,
  userIds: string[],
): Promise<Record<string, PushDevice[]>> {
  const rows = await db.select().from(devices).where(inArray(devices.userId, userIds));
  return groupBy(rows, ({ userId }) => userId);
}

/** Keeps a device that registered again after its token was reported invalid. */
export async function deleteUnregisteredDevices(
  db: Queryable,
  unregisteredDevices: UnregisteredDevice[],
): Promise<void> {
  if (unregisteredDevices.length === 0) return;
  const conditions = unregisteredDevices.map(({ token, unregisteredAt }) => {
    return and(eq(devices.token, token), lte(devices.registeredAt, unregisteredAt));
  });
  await db.delete(devices).where(or(...conditions));
}

/** A condition for a query that joins `users`. */
export function hasDevice(db: Queryable): SQL {
  return exists(db.select().from(devices).where(eq(devices.userId, users.id)));
}
