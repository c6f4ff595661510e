import { z } from "zod";
import { DEFAULT_DAILY_QUOTA, type YouTubeConfig } from "./config.js";
import {
  MAX_BATCH_SIZE,
  type BatchResult,
  type UploadPage,
  type VideoPlatform,
} from "./video-platform.js";
import { createRequestSender, YouTubeError, type RequestTiming } from "./youtube-request.js";
import {
  channelItemSchema,
  listReplySchema,
  playlistItemSchema,
  videoItemSchema,
} from "./youtube-schemas.js";

const CHANNEL_PARTS = "snippet,statistics,contentDetails";
const VIDEO_PARTS = "snippet,status,paidProductPlacementDetails";

const identifiedItemsSchema = z.array(z.looseObject({ id: z.string() }));

function createMalformedReplyError({ issues }: z.ZodError): YouTubeError {
  const problems = issues.map(({ path, message }) => `${path.join(".") || "body"}: ${message}`);
  return new YouTubeError(`malformed YouTube reply: ${problems[0]}`);
}

function parseReply<Output>(reply: unknown, schema: z.ZodType<Output>): Output {
  const result = schema.safeParse(reply);
  if (!result.success) throw createMalformedReplyError(result.error);
  return result.data;
}

function parseBatch<Item>(reply: unknown, itemSchema: z.ZodType<Item>): BatchResult<Item> {
  const { items = [] } = parseReply(reply, listReplySchema);
  const batch: BatchResult<Item> = new Map();
  for (const item of parseReply(items, identifiedItemsSchema)) {
    const result = itemSchema.safeParse(item);
    batch.set(item.id, result.success ? result.data : createMalformedReplyError(result.error));
  }
  return batch;
}

function parseUploadPage(reply: unknown): UploadPage {
  const { items = [], nextPageToken } = parseReply(reply, listReplySchema);
  // An item without a video id identifies nothing that could be requested or reported.
  const uploads = items.flatMap((item) => playlistItemSchema.safeParse(item).data ?? []);
  return { uploads, nextPageToken };
}

export function createYouTubeClient(
  config: YouTubeConfig,
  timing: RequestTiming = {},
): VideoPlatform {
  const sendRequest = createRequestSender(config, timing);
  return {
    dailyQuota: config.dailyQuota ?? DEFAULT_DAILY_QUOTA,

    async findChannelByHandle(handle) {
      const reply = await sendRequest("channels", { part: CHANNEL_PARTS, forHandle: handle });
      return parseBatch(reply, channelItemSchema);
    },

    async getChannels(channelIds) {
      const reply = await sendRequest("channels", { part: CHANNEL_PARTS, id: channelIds.join() });
      return parseBatch(reply, channelItemSchema);
    },

    async listUploads(playlistId, pageToken) {
      const query = { part: "contentDetails", playlistId, maxResults: MAX_BATCH_SIZE, pageToken };
      try {
        return parseUploadPage(await sendRequest("playlistItems", query));
      } catch (error) {
        // A channel's uploads playlist exists only after its first upload.
        const hasNoUploads = error instanceof YouTubeError && error.reason === "playlistNotFound";
        if (hasNoUploads) return { uploads: [] };
        throw error;
      }
    },

    async getVideos(videoIds) {
      const reply = await sendRequest("videos", { part: VIDEO_PARTS, id: videoIds.join() });
      return parseBatch(reply, videoItemSchema);
    },
  };
}
