import { expect, it } from "vitest";
import { listCreators } from "../../src/ingestion/creators.js";
import { setVideoStream } from "../../src/ingestion/video-streams.js";
import { MS_PER_DAY } from "../../src/time.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createProduct } from "../support/factories.js";
import {
  buildChannel,
  ingestOneVideo,
  listMentions,
  listVideos,
  replyWithJson,
  startWithCreators,
} from "./support.js";

it("picks up a recent video's new title at the next run", async () => {
  const { runIngestion, video } = await ingestOneVideo();
  video.title = "My updated routine";

  await runIngestion();

  expect(await listVideos()).toMatchObject([{ title: "My updated routine" }]);
});

it.each([
  [19, "My routine"],
  [21, "My updated routine"],
])("after %i days, an older video has the title %j", async (dayCount, expectedTitle) => {
  const { runIngestion, video } = await ingestOneVideo({ publishedAt: getDaysAgo(60) });
  video.title = "My updated routine";
  clock.advance(dayCount * MS_PER_DAY);

  await runIngestion();

  expect(await listVideos()).toMatchObject([{ title: expectedTitle }]);
});

it("moves a mention's date with its video's", async () => {
  const { runIngestion, video } = await ingestOneVideo();
  video.publishedAt = new Date("2027-01-09T09:00:00Z");

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ publishedAt: new Date("2027-01-09T09:00:00Z") }]);
});

it("keeps a video's stream", async () => {
  const { runIngestion, video } = await ingestOneVideo();
  await setVideoStream(db, "routine", "https://media.example/routine.mp4");
  video.title = "My updated routine";

  await runIngestion();

  expect(await listVideos()).toMatchObject([{ streamUrl: "https://media.example/routine.mp4" }]);
});

it("keeps only the title and date of a deleted video", async () => {
  const { runIngestion, channel } = await ingestOneVideo({
    thumbnailUrl: "https://i.example/a.jpg",
  });
  channel.videos = [];

  await runIngestion();

  expect(await listVideos()).toMatchObject([
    { isAvailable: false, title: "My routine", description: "", thumbnailUrl: null },
  ]);
});

it("keeps only the name of a deleted channel", async () => {
  const channels = [buildChannel([], { avatarUrl: "https://i.example/a.jpg", subscriberCount: 7 })];
  const { runIngestion } = await startWithCreators(channels);
  channels.pop();

  await runIngestion();

  expect(await listCreators(db)).toMatchObject([
    { name: "Amara", avatarUrl: null, subscriberCount: null },
  ]);
});

it.each(["private", "unlisted"])(
  "marks a video unavailable when it becomes %s",
  async (privacyStatus) => {
    const { runIngestion, video } = await ingestOneVideo();
    video.privacyStatus = privacyStatus;

    await runIngestion();

    expect(await listVideos()).toMatchObject([{ isAvailable: false }]);
  },
);

it("keeps a removed video's mentions, also after the catalog changes", async () => {
  const { runIngestion, channel } = await ingestOneVideo();
  const [mention] = await listMentions();
  channel.videos = [];
  await runIngestion();
  await createProduct();

  await runIngestion();

  expect(await listMentions()).toEqual([mention]);
});

it("does not count a removed video for lastVideoAt", async () => {
  const { runIngestion, channel } = await ingestOneVideo();
  channel.videos = [];

  await runIngestion();

  expect(await listCreators(db)).toMatchObject([{ lastVideoAt: null }]);
});

it("restores a video that becomes public again", async () => {
  const { runIngestion, video } = await ingestOneVideo();
  video.privacyStatus = "private";
  await runIngestion();
  video.privacyStatus = "public";

  await runIngestion();

  expect(await listVideos()).toMatchObject([
    { isAvailable: true, description: "0:42 Acme Dew Serum" },
  ]);
});

it.each([{}, { items: [{ id: "routine" }] }])(
  "does not take the reply %j for a removal",
  async (body) => {
    const { runIngestion, overrides } = await ingestOneVideo();
    overrides.set("/videos", replyWithJson(body));

    const { failures } = await runIngestion();

    expect(failures).toEqual([expect.stringContaining("malformed YouTube reply")]);
    expect(await listVideos()).toMatchObject([{ isAvailable: true }]);
  },
);
