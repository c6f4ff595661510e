import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { creators, videos } from "../db/schema/videos.js";
import { AppError } from "../errors.js";
import { getWatchUrl } from "../ingestion/watch-url.js";
import { creatorColumns, videoColumns } from "./columns.js";
import type { VideoDetail } from "./schemas.js";
import { listVideoMentions } from "./video-mentions.js";

const MAX_MENTION_COUNT = 100;

export async function getVideoDetail(db: Queryable, id: string, now: Date): Promise<VideoDetail> {
  const videoQuery = db
    .select({
      video: videoColumns,
      creator: creatorColumns,
      streamUrl: videos.streamUrl,
      isEmbeddable: videos.isEmbeddable,
    })
    .from(videos)
    .innerJoin(creators, eq(creators.id, videos.creatorId))
    .where(eq(videos.id, id));

  const [[row], mentions] = await Promise.all([videoQuery, listVideoMentions(db, [id], now)]);
  if (!row) throw new AppError("not_found", `video ${id} does not exist`);

  const { video, creator, streamUrl, isEmbeddable } = row;
  return {
    ...video,
    playback: streamUrl
      ? { type: "stream", url: streamUrl }
      : { type: "embed", videoId: id, isEmbeddable },
    watchUrl: getWatchUrl(id),
    creator,
    mentions: mentions.slice(0, MAX_MENTION_COUNT),
  };
}
