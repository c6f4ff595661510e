import { Router, type Request, type RequestHandler } from "express";

const MAX_RESULT_COUNT = 50;
const DEFAULT_PAGE_SIZE = 5;

export interface StandInVideo {
  /** Letters, digits, "_" and "-". */
  id: string;
  title: string;
  description: string;
  publishedAt: Date;
  thumbnailUrl?: string;
  hasPaidPromotion?: boolean;
  isEmbeddable?: boolean;
  isMadeForKids?: boolean;
  liveBroadcastContent?: "none" | "live" | "upcoming";
  privacyStatus?: "public" | "unlisted" | "private";
}

export interface StandInChannel {
  /** Letters, digits, "_" and "-". */
  id: string;
  /** With its "@", e.g. "@amara". */
  handle?: string;
  title: string;
  avatarUrl?: string;
  /** Omit it for a channel that hides its subscriber count. */
  subscriberCount?: number;
  /** In any order. A deleted video is one that is no longer in this list. */
  videos: StandInVideo[];
}

interface Reply {
  status: number;
  body: object;
}

function createListReply(resource: string, fields: object): Reply {
  return { status: 200, body: { kind: `youtube#${resource}ListResponse`, ...fields } };
}

function createErrorReply(status: number, reason: string, message: string): Reply {
  return { status, body: { error: { code: status, message, errors: [{ reason, message }] } } };
}

function getListParameter(query: URLSearchParams, name: string): string[] {
  return query.get(name)?.split(",") ?? [];
}

/** Keeps the id of `item`, and the parts that the request's `part` parameter names. */
function selectParts(item: object, query: URLSearchParams): object {
  const keys = ["id", ...getListParameter(query, "part")];
  return Object.fromEntries(Object.entries(item).filter(([key]) => keys.includes(key)));
}

function getUploadsPlaylistId(channel: StandInChannel): string {
  return `UU${channel.id}`;
}

function toThumbnails(url: string | undefined): object {
  return url ? { high: { url } } : {};
}

function toChannelItem(channel: StandInChannel): object {
  const { id, title, handle, avatarUrl, subscriberCount } = channel;
  return {
    id,
    snippet: { title, customUrl: handle?.toLowerCase(), thumbnails: toThumbnails(avatarUrl) },
    contentDetails: { relatedPlaylists: { uploads: getUploadsPlaylistId(channel) } },
    statistics: {
      subscriberCount: subscriberCount?.toString(),
      hiddenSubscriberCount: subscriberCount === undefined,
    },
  };
}

function toVideoItem(video: StandInVideo): object {
  return {
    id: video.id,
    snippet: {
      title: video.title,
      description: video.description,
      publishedAt: video.publishedAt,
      thumbnails: toThumbnails(video.thumbnailUrl),
      liveBroadcastContent: video.liveBroadcastContent ?? "none",
    },
    status: {
      privacyStatus: video.privacyStatus ?? "public",
      embeddable: video.isEmbeddable ?? true,
      madeForKids: video.isMadeForKids ?? false,
    },
    paidProductPlacementDetails: { hasPaidProductPlacement: video.hasPaidPromotion ?? false },
  };
}

function listChannels(channels: StandInChannel[], query: URLSearchParams): Reply {
  const ids = getListParameter(query, "id");
  const handles = getListParameter(query, "forHandle").map((handle) => handle.toLowerCase());
  const items = channels
    .filter(({ id, handle }) => ids.includes(id) || handles.includes(handle?.toLowerCase() ?? ""))
    .map((channel) => selectParts(toChannelItem(channel), query));
  // Unlike the other resources, this one omits `items` when nothing matches.
  return createListReply("channel", items.length > 0 ? { items } : {});
}

function listPlaylistItems(channels: StandInChannel[], query: URLSearchParams): Reply {
  const channel = channels.find((entry) => getUploadsPlaylistId(entry) === query.get("playlistId"));
  const uploads = (channel?.videos ?? [])
    .filter(({ privacyStatus = "public" }) => privacyStatus === "public")
    .sort((first, second) => second.publishedAt.getTime() - first.publishedAt.getTime());
  if (uploads.length === 0) {
    return createErrorReply(404, "playlistNotFound", "playlistId matches no playlist");
  }

  const pageSize = Math.min(Number(query.get("maxResults") ?? DEFAULT_PAGE_SIZE), MAX_RESULT_COUNT);
  const startIndex = Number(query.get("pageToken") ?? 0);
  const endIndex = startIndex + pageSize;
  const items = uploads.slice(startIndex, endIndex).map(({ id, publishedAt }) => {
    return selectParts({ contentDetails: { videoId: id, videoPublishedAt: publishedAt } }, query);
  });
  const nextPageToken = endIndex < uploads.length ? String(endIndex) : undefined;
  return createListReply("playlistItem", { items, nextPageToken });
}

function listVideos(channels: StandInChannel[], query: URLSearchParams): Reply {
  const ids = new Set(getListParameter(query, "id"));
  const items = channels
    .flatMap((channel) => channel.videos.filter((video) => ids.has(video.id)))
    .filter((video) => video.privacyStatus !== "private")
    .map((video) => selectParts(toVideoItem(video), query));
  return createListReply("video", { items });
}

function findRequestError(query: URLSearchParams): Reply | undefined {
  if (!query.get("key")) return createErrorReply(403, "forbidden", "key is required");
  if (getListParameter(query, "id").length > MAX_RESULT_COUNT) {
    return createErrorReply(400, "invalidFilters", `id takes at most ${MAX_RESULT_COUNT} values`);
  }
  return undefined;
}

function getQuery(request: Request): URLSearchParams {
  return new URL(request.url, "http://localhost").searchParams;
}

/**
 * Serves `getChannels()` as the YouTube Data API does, for any API key. The router's mount point
 * is the value of YOUTUBE_API_URL.
 */
export function createYouTubeStandIn(getChannels: () => StandInChannel[]): Router {
  function createHandler(listResource: typeof listChannels): RequestHandler {
    return (request, response) => {
      const query = getQuery(request);
      const { status, body } = findRequestError(query) ?? listResource(getChannels(), query);
      response.status(status).json(body);
    };
  }

  return Router()
    .get("/channels", createHandler(listChannels))
    .get("/playlistItems", createHandler(listPlaylistItems))
    .get("/videos", createHandler(listVideos));
}
