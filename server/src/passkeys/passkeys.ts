import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../db/client.js";
import { passkeys } from "../db/schema/auth.js";
import { buildPage, decodeCursor, type Page } from "../http/pagination.js";
import { idSchema } from "../http/schemas.js";
import type { Passkey } from "./routes.js";

const PAGE_SIZE = 20;

const sortKeySchema = z.object({ createdAt: z.iso.datetime(), id: idSchema });

export const passkeyColumns = {
  id: passkeys.id,
  name: passkeys.name,
  createdAt: passkeys.createdAt,
  lastUsedAt: passkeys.lastUsedAt,
};

export async function listPasskeys(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Passkey>> {
  const key = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor =
    key && sql`(${passkeys.createdAt}, ${passkeys.id}) < (${key.createdAt}, ${key.id})`;
  const rows = await db
    .select(passkeyColumns)
    .from(passkeys)
    .where(and(eq(passkeys.userId, userId), isAfterCursor))
    .orderBy(desc(passkeys.createdAt), desc(passkeys.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, PAGE_SIZE, ({ createdAt, id }) => ({ createdAt, id }));
}

export async function removePasskey(
  db: Queryable,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await db.delete(passkeys).where(and(eq(passkeys.userId, userId), eq(passkeys.id, passkeyId)));
}
