import assert from "node:assert";
import { randomBytes } from "node:crypto";
import { AppError } from "../../src/errors.js";
import { MS_PER_DAY, MS_PER_HOUR, subtractMilliseconds, type Clock } from "../../src/time.js";
import { demoCreators, demoVideoDrafts, getMediaUrl, type DemoVideo } from "../demo-data.js";
import type { StandInChannel, StandInVideo } from "../youtube-stand-in.js";

interface LibraryVideo extends StandInVideo {
  streamUrl: string | null;
}

interface LibraryChannel extends StandInChannel {
  videos: LibraryVideo[];
}

/** What the demo creators have on the video platform. */
export interface VideoLibrary {
  channels: LibraryChannel[];
  /** Publishes the next entry of video-drafts.yaml. */
  publishVideo(channelId: string): LibraryVideo;
  removeVideo(videoId: string): void;
}

function getSceneUrls(
  standInUrl: string,
  scene: string,
): Pick<LibraryVideo, "thumbnailUrl" | "streamUrl"> {
  return {
    thumbnailUrl: getMediaUrl(standInUrl, `thumbnails/${scene}.webp`),
    streamUrl: getMediaUrl(standInUrl, `clips/${scene}.mp4`),
  };
}

function toLibraryVideo(standInUrl: string, video: DemoVideo, now: Date): LibraryVideo {
  const { thumbnailUrl, streamUrl } = getSceneUrls(standInUrl, video.scene);
  const ageMs = video.age.days * MS_PER_DAY + video.age.hours * MS_PER_HOUR;
  const publishedAt = subtractMilliseconds(now, ageMs);
  return { ...video, publishedAt, thumbnailUrl, streamUrl: video.hasStream ? streamUrl : null };
}

export function createVideoLibrary(standInUrl: string, clock: Clock): VideoLibrary {
  const channels = demoCreators.map((creator) => ({
    id: creator.channelId,
    handle: creator.handle,
    title: creator.name,
    avatarUrl: getMediaUrl(standInUrl, creator.avatar),
    subscriberCount: creator.subscriberCount,
    videos: creator.videos.map((video) => toLibraryVideo(standInUrl, video, clock.now())),
  }));
  let publishedCount = 0;

  return {
    channels,
    publishVideo(channelId) {
      const channel = channels.find(({ id }) => id === channelId);
      if (!channel) throw new AppError("not_found", `channel ${channelId} is not a demo channel`);
      const draft = demoVideoDrafts[publishedCount % demoVideoDrafts.length];
      assert(draft, "video-drafts.yaml is empty");
      publishedCount += 1;

      const id = `demo-${randomBytes(3).toString("hex")}`;
      const sceneUrls = getSceneUrls(standInUrl, draft.scene);
      const video = { ...draft, ...sceneUrls, id, publishedAt: clock.now() };
      channel.videos.push(video);
      return video;
    },
    removeVideo(videoId) {
      for (const channel of channels) {
        channel.videos = channel.videos.filter(({ id }) => id !== videoId);
      }
    },
  };
}
