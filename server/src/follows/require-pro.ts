import { getUser } from "../account/users.js";
import type { Queryable } from "../db/client.js";
import { AppError } from "../errors.js";

export async function requirePro(db: Queryable, userId: string, now: Date): Promise<void> {
  const { tier } = await getUser(db, userId, now);
  if (tier !== "pro") throw new AppError("pro_required", `tier must be "pro", got "${tier}"`);
}
