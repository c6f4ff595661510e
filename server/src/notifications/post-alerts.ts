import { and, eq, exists, gt, gte, inArray, notExists, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { follows } from "../db/schema/follows.js";
import { mentions } from "../db/schema/mentions.js";
import { notifications } from "../db/schema/notifications.js";
import { users } from "../db/schema/users.js";
import { creators, videos } from "../db/schema/videos.js";
import { MS_PER_HOUR, subtractMilliseconds } from "../time.js";
import { hasDevice } from "./devices.js";
import { createCreatorPostMessage } from "./messages.js";
import { queueNotifications } from "./outbox.js";
import type { PushMessage } from "./push-sender.js";

const MAX_VIDEO_AGE_MS = 72 * MS_PER_HOUR;

const isVisibleMentionOfVideo = and(eq(mentions.videoId, videos.id), eq(mentions.isVisible, true));

const isNotificationOfPost = and(
  eq(notifications.type, "creator_post"),
  eq(notifications.userId, follows.userId),
  eq(notifications.refId, videos.id),
);

/** The alert rule, for a query that joins `follows`, `videos` and `users`. */
function isPostAlertDue(db: Queryable, now: Date): SQL | undefined {
  return and(
    gt(videos.publishedAt, follows.followedAt),
    gte(videos.publishedAt, subtractMilliseconds(now, MAX_VIDEO_AGE_MS)),
    eq(videos.isBackfill, false),
    eq(videos.isAvailable, true),
    exists(db.select().from(mentions).where(isVisibleMentionOfVideo)),
    gt(users.proExpiresAt, now),
    eq(users.notifyCreatorPosts, true),
    hasDevice(db),
  );
}

/** Queues one alert for each new video and follower. Returns the number of new alerts. */
export function queuePostAlerts(db: Queryable, now: Date): Promise<number> {
  const isNewAlert = notExists(db.select().from(notifications).where(isNotificationOfPost));
  const alerts = db
    .select({ userId: follows.userId, refId: sql`${videos.id}`.as("ref_id") })
    .from(follows)
    .innerJoin(videos, eq(videos.creatorId, follows.creatorId))
    .innerJoin(users, eq(users.id, follows.userId))
    .where(and(isPostAlertDue(db, now), isNewAlert));
  return queueNotifications(db, "creator_post", alerts, now);
}

/** Returns a message for each of `notificationIds` that is still due. */
export async function preparePostAlerts(
  db: Queryable,
  notificationIds: string[],
  now: Date,
): Promise<PushMessage[]> {
  // The limit makes PostgreSQL look up each notification's own follow. With a plain join it reads
  // all of the creator's followers for every batch.
  const post = db
    .select({
      creatorName: creators.name,
      videoTitle: videos.title,
      productCount: db.$count(mentions, isVisibleMentionOfVideo).as("product_count"),
    })
    .from(follows)
    .innerJoin(videos, eq(videos.creatorId, follows.creatorId))
    .innerJoin(creators, eq(creators.id, follows.creatorId))
    .innerJoin(users, eq(users.id, follows.userId))
    .where(and(isNotificationOfPost, isPostAlertDue(db, now)))
    .limit(1)
    .as("post");
  const rows = await db
    .select()
    .from(notifications)
    .crossJoinLateral(post)
    .where(inArray(notifications.id, notificationIds));
  return rows.map((row) => createCreatorPostMessage({ ...row.notifications, ...row.post }));
}
