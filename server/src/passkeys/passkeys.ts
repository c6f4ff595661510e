import { and, eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { passkeys } from "../db/schema/auth.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import type { Passkey } from "./routes.js";

const PAGE_SIZE = 20;

const keyset = createKeyset({ createdAt: passkeys.createdAt, id: passkeys.id });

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
  const rows = await db
    .select({ passkey: passkeyColumns, sortKey: keyset.columns })
    .from(passkeys)
    .where(and(eq(passkeys.userId, userId), keyset.isAfter(cursor)))
    .orderBy(...keyset.order)
    .limit(PAGE_SIZE + 1);
  return buildKeysetPage(rows, PAGE_SIZE, (row) => row.passkey);
}

export async function removePasskey(
  db: Queryable,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await db.delete(passkeys).where(and(eq(passkeys.userId, userId), eq(passkeys.id, passkeyId)));
}
