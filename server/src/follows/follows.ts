import { and, eq } from "drizzle-orm";
import { creatorColumns } from "../catalog/columns.js";
import type { Context } from "../context.js";
import { follows } from "../db/schema/follows.js";
import { creators } from "../db/schema/videos.js";
import { AppError } from "../errors.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import { requirePro } from "./require-pro.js";
import type { Follow } from "./routes.js";

const PAGE_SIZE = 200;

const keyset = createKeyset({ followedAt: follows.followedAt, creatorId: follows.creatorId });

export async function listFollows(
  { db }: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Follow>> {
  const rows = await db
    .select({ followedAt: follows.followedAt, creator: creatorColumns, sortKey: keyset.columns })
    .from(follows)
    .innerJoin(creators, eq(creators.id, follows.creatorId))
    .where(and(eq(follows.userId, userId), keyset.isAfter(cursor)))
    .orderBy(...keyset.order)
    .limit(PAGE_SIZE + 1);

  return buildKeysetPage(rows, PAGE_SIZE, ({ followedAt, creator }) => {
    return { creatorId: creator.id, followedAt, creator };
  });
}

/** Following twice keeps the first `followedAt`. */
export async function followCreator(
  { db, clock }: Context,
  userId: string,
  creatorId: string,
): Promise<void> {
  const now = clock.now();
  await requirePro(db, userId, now);
  const creatorCount = await db.$count(creators, eq(creators.id, creatorId));
  if (creatorCount === 0) throw new AppError("not_found", `creator ${creatorId} does not exist`);
  await db.insert(follows).values({ userId, creatorId, followedAt: now }).onConflictDoNothing();
}

export async function unfollowCreator(
  { db }: Context,
  userId: string,
  creatorId: string,
): Promise<void> {
  await db.delete(follows).where(and(eq(follows.userId, userId), eq(follows.creatorId, creatorId)));
}
