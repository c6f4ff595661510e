import { and, desc, eq } from "drizzle-orm";
import { creatorColumns, isVisibleMention, videoColumns } from "../catalog/columns.js";
import { listVideoMentions } from "../catalog/video-mentions.js";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import { follows } from "../db/schema/follows.js";
import { mentions } from "../db/schema/mentions.js";
import { creators, videos } from "../db/schema/videos.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import { requirePro } from "./require-pro.js";
import type { FeedVideo } from "./routes.js";

const PAGE_SIZE = 10;
const MAX_MENTION_COUNT = 10;

const keyColumns = { publishedAt: mentions.publishedAt, videoId: mentions.videoId };
const keyset = createKeyset(keyColumns);

/** Merges one page of each followed creator's videos, so that older videos are never read. */
async function selectVideoPage(
  db: Queryable,
  userId: string,
  cursor?: string,
): Promise<Page<Omit<FeedVideo, "mentions" | "mentionCount">>> {
  const creatorPage = db
    .selectDistinct(keyColumns)
    .from(mentions)
    .where(and(eq(mentions.creatorId, follows.creatorId), isVisibleMention, keyset.isAfter(cursor)))
    .orderBy(...keyset.order)
    .limit(PAGE_SIZE + 1)
    .as("creator_page");
  const mergedPage = db
    .select({ publishedAt: creatorPage.publishedAt, videoId: creatorPage.videoId })
    .from(follows)
    .crossJoinLateral(creatorPage)
    .where(eq(follows.userId, userId))
    .orderBy(desc(creatorPage.publishedAt), desc(creatorPage.videoId))
    .limit(PAGE_SIZE + 1)
    .as("merged_page");

  const { publishedAt, videoId } = mergedPage;
  const rows = await db
    .select({ video: videoColumns, creator: creatorColumns, sortKey: { publishedAt, videoId } })
    .from(mergedPage)
    .innerJoin(videos, eq(videos.id, videoId))
    .innerJoin(creators, eq(creators.id, videos.creatorId))
    .orderBy(desc(publishedAt), desc(videoId));
  return buildKeysetPage(rows, PAGE_SIZE, ({ video, creator }) => ({ ...video, creator }));
}

export async function listFeedVideos(
  { db, clock }: Context,
  userId: string,
  cursor?: string,
): Promise<Page<FeedVideo>> {
  const now = clock.now();
  await requirePro(db, userId, now);
  const page = await selectVideoPage(db, userId, cursor);
  const videoIds = page.items.map((video) => video.id);
  const pageMentions = await listVideoMentions(db, videoIds, now);

  const items = page.items.map((video) => {
    const videoMentions = pageMentions.filter((mention) => mention.videoId === video.id);
    return {
      ...video,
      mentionCount: videoMentions.length,
      mentions: videoMentions.slice(0, MAX_MENTION_COUNT),
    };
  });
  return { ...page, items };
}
