import { describe, expect, it } from "vitest";
import { MS_PER_DAY, MS_PER_HOUR } from "../../src/time.js";
import { clock, getDaysAgo } from "../support/context.js";
import {
  buildChannel,
  buildDailyVideos,
  buildVideo,
  listVideoIds,
  listVideos,
  replyWithError,
  replyWithJson,
  startWithCreators,
} from "./support.js";

function toPlaylistItem({ id, publishedAt }) {
  return { contentDetails: { videoId: id, videoPublishedAt: publishedAt } };
}

function countPageRequests(requests) {
  return requests.filter((request) => request.path === "/playlistItems").length;
}

describe("new videos", () => {
  it("stores the last 120 days across pages and batches", async () => {
    const { runIngestion, requests } = await startWithCreators([
      buildChannel(buildDailyVideos(300)),
    ]);

    await runIngestion();

    expect(await listVideos()).toHaveLength(120);
    expect(countPageRequests(requests)).toBe(3);
  });

  it("reads one page when nothing is new", async () => {
    const { runIngestion, requests } = await startWithCreators([
      buildChannel(buildDailyVideos(60)),
    ]);
    await runIngestion();
    requests.length = 0;

    await runIngestion();

    expect(countPageRequests(requests)).toBe(1);
  });

  it("catches up on more than a page after an outage", async () => {
    const channel = buildChannel();
    const { runIngestion } = await startWithCreators([channel]);
    await runIngestion();
    clock.advance(70 * MS_PER_DAY);
    channel.videos = buildDailyVideos(65);

    await runIngestion();

    expect(await listVideos()).toHaveLength(65);
  });

  it("finds a video that enters the playlist below a stored one", async () => {
    const channel = buildChannel([buildVideo()]);
    const { runIngestion } = await startWithCreators([channel]);
    await runIngestion();
    channel.videos.push(buildVideo({ id: "late", publishedAt: getDaysAgo(20) }));

    await runIngestion();

    expect(await listVideoIds()).toEqual(["late", "routine"]);
  });

  it("reads on past an old video that is out of order", async () => {
    const { runIngestion, overrides } = await startWithCreators([buildChannel([buildVideo()])]);
    const oldItem = toPlaylistItem({ id: "old", publishedAt: getDaysAgo(900) });
    overrides.set("pageToken=next", replyWithJson({ items: [toPlaylistItem(buildVideo())] }));
    overrides.set("/playlistItems", replyWithJson({ items: [oldItem], nextPageToken: "next" }));

    await runIngestion();

    expect(await listVideoIds()).toEqual(["routine"]);
  });

  it("stores a video whose playlist item has no date", async () => {
    const { runIngestion, overrides } = await startWithCreators([buildChannel([buildVideo()])]);
    overrides.set("/playlistItems", replyWithJson({ items: [toPlaylistItem({ id: "routine" })] }));

    await runIngestion();

    expect(await listVideoIds()).toEqual(["routine"]);
  });

  it("stops after 10 pages of a playlist that never ends", async () => {
    const { runIngestion, overrides, requests } = await startWithCreators([buildChannel()]);
    overrides.set("/playlistItems", replyWithJson({ items: [], nextPageToken: "again" }));

    await runIngestion();

    expect(countPageRequests(requests)).toBe(10);
  });

  it("removes characters that PostgreSQL cannot store", async () => {
    const video = buildVideo({ title: "Gl\0ow ✨", description: "Hal\ud83df 💄" });
    const { runIngestion } = await startWithCreators([buildChannel([video], { title: "Ama\0ra" })]);

    await runIngestion();

    expect(await listVideos()).toMatchObject([{ title: "Glow ✨", description: "Half 💄" }]);
  });
});

describe("broadcasts", () => {
  it.each(["live", "upcoming"])("defers a video that is %s", async (liveBroadcastContent) => {
    const { runIngestion } = await startWithCreators([
      buildChannel([buildVideo({ liveBroadcastContent })]),
    ]);

    const { counts } = await runIngestion();

    expect(counts.deferredVideoCount).toBe(1);
    expect(await listVideos()).toEqual([]);
  });

  it("stores a deferred video once it ends, though the polled pages no longer list it", async () => {
    const video = buildVideo({ liveBroadcastContent: "live" });
    const { runIngestion, overrides } = await startWithCreators([buildChannel([video])]);
    await runIngestion();
    video.liveBroadcastContent = "none";
    overrides.set("/playlistItems", replyWithJson({ items: [] }));

    await runIngestion();

    expect(await listVideoIds()).toEqual(["routine"]);
  });
});

describe("isBackfill", () => {
  it("is true for a video published before its creator was added", async () => {
    const { runIngestion } = await startWithCreators([buildChannel([buildVideo()])]);

    await runIngestion();

    expect(await listVideos()).toMatchObject([{ isBackfill: true }]);
  });

  it("is false for the first upload of a creator who had none", async () => {
    const channel = buildChannel();
    const { runIngestion } = await startWithCreators([channel]);
    await runIngestion();
    clock.advance(MS_PER_HOUR);
    channel.videos.push(buildVideo({ publishedAt: clock.now() }));

    await runIngestion();

    expect(await listVideos()).toMatchObject([{ isBackfill: false }]);
  });

  it("is false only for the new video after a first ingestion that failed half-way", async () => {
    const channel = buildChannel(buildDailyVideos(60));
    const { runIngestion, overrides } = await startWithCreators([channel]);
    overrides.set("day-60", replyWithError(500, "backendError"));
    await runIngestion();
    overrides.clear();
    clock.advance(MS_PER_HOUR);
    channel.videos.push(buildVideo({ id: "new", publishedAt: clock.now() }));

    await runIngestion();

    const videos = await listVideos();
    expect(videos).toHaveLength(61);
    expect(videos.filter((video) => !video.isBackfill)).toMatchObject([{ id: "new" }]);
  });
});
