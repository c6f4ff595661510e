import { takeRightWhile } from "es-toolkit";
import { MS_PER_DAY, subtractMilliseconds } from "../time.js";
import type { Upload, VideoPlatform } from "./video-platform.js";

const MAX_VIDEO_AGE_MS = 120 * MS_PER_DAY;
const MAX_PAGE_COUNT = 10;

// A playlist is only approximately ordered, and a video can enter it days after its date. A poll
// therefore reads back past the previous one, and on until several uploads in a row are older.
const POLL_OVERLAP_MS = 3 * MS_PER_DAY;
const OVERLAP_UPLOAD_COUNT = 10;

interface PollState {
  uploadsPlaylistId: string;
  pollSucceededAt: Date | null;
}

function isPublishedBefore({ publishedAt }: Upload, date: Date): boolean {
  return publishedAt !== null && publishedAt < date;
}

function getPagingCutoff({ pollSucceededAt }: PollState, minPublishedAt: Date): Date {
  if (!pollSucceededAt) return minPublishedAt;
  const overlapStart = subtractMilliseconds(pollSucceededAt, POLL_OVERLAP_MS);
  return overlapStart > minPublishedAt ? overlapStart : minPublishedAt;
}

/** Returns the ids of the uploads that can be new since the last successful poll. */
export async function listRecentUploadIds(
  platform: VideoPlatform,
  state: PollState,
  now: Date,
): Promise<string[]> {
  const minPublishedAt = subtractMilliseconds(now, MAX_VIDEO_AGE_MS);
  const cutoff = getPagingCutoff(state, minPublishedAt);
  const uploads: Upload[] = [];
  let pageToken: string | undefined;

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await platform.listUploads(state.uploadsPlaylistId, pageToken);
    uploads.push(...page.uploads);
    pageToken = page.nextPageToken;
    const oldUploads = takeRightWhile(uploads, (upload) => isPublishedBefore(upload, cutoff));
    if (!pageToken || oldUploads.length >= OVERLAP_UPLOAD_COUNT) break;
  }

  return uploads
    .filter((upload) => !isPublishedBefore(upload, minPublishedAt))
    .map((upload) => upload.videoId);
}
