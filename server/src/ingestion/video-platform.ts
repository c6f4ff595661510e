/** The most ids that one `getChannels` or `getVideos` call takes. */
export const MAX_BATCH_SIZE = 50;

export interface PlatformChannel {
  id: string;
  /** Lower-case, with its "@". */
  handle: string | null;
  name: string;
  avatarUrl: string | null;
  subscriberCount: number | null;
  uploadsPlaylistId: string;
}

/** The columns of `videos` that the platform supplies. */
interface VideoDetails {
  title: string;
  description: string;
  publishedAt: Date;
  thumbnailUrl: string | null;
  hasPaidPromotion: boolean;
  isEmbeddable: boolean;
}

export interface PlatformVideo {
  id: string;
  isPublic: boolean;
  isLiveOrUpcoming: boolean;
  details: VideoDetails;
}

export interface Upload {
  videoId: string;
  publishedAt: Date | null;
}

export interface UploadPage {
  /** Approximately newest first. */
  uploads: Upload[];
  nextPageToken?: string;
}

/** Items by id. A deleted or private item has no entry, and a malformed one has an `Error`. */
export type BatchResult<Item> = Map<string, Item | Error>;

export class QuotaExceededError extends Error {
  constructor() {
    super("YouTube quota exceeded; requests resume at midnight Pacific Time");
  }
}

/** Each call costs one quota unit, and throws `QuotaExceededError` when none is left. */
export interface VideoPlatform {
  dailyQuota: number;
  findChannelByHandle(handle: string): Promise<BatchResult<PlatformChannel>>;
  getChannels(channelIds: string[]): Promise<BatchResult<PlatformChannel>>;
  listUploads(playlistId: string, pageToken?: string): Promise<UploadPage>;
  getVideos(videoIds: string[]): Promise<BatchResult<PlatformVideo>>;
}
