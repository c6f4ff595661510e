import { sql } from "drizzle-orm";
import { mentions } from "../db/schema/mentions.js";
import { creators, videos } from "../db/schema/videos.js";

/** Every query that serves or counts mentions applies this condition. */
export const isVisibleMention = sql`${mentions.isVisible}`;

// The public columns of each table. Replies select these, never a whole row.

export const creatorColumns = {
  id: creators.id,
  channelId: creators.channelId,
  name: creators.name,
  avatarUrl: creators.avatarUrl,
  subscriberCount: creators.subscriberCount,
  lastVideoAt: creators.lastVideoAt,
};

export const videoColumns = {
  id: videos.id,
  creatorId: videos.creatorId,
  title: videos.title,
  publishedAt: videos.publishedAt,
  thumbnailUrl: videos.thumbnailUrl,
  isSponsoredVideo: videos.isSponsoredVideo,
  isAvailable: videos.isAvailable,
};

export const mentionColumns = {
  id: mentions.id,
  productId: mentions.productId,
  videoId: mentions.videoId,
  creatorId: mentions.creatorId,
  timestampSec: mentions.timestampSec,
  sponsored: mentions.sponsored,
  sponsorship: mentions.sponsorship,
  confidence: mentions.confidence,
  quote: mentions.quote,
};
