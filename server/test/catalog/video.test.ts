import { expect, it } from "vitest";
import { createMention, createVideo } from "../support/factories.js";
import { api, getRefreshed } from "./support.js";

it("plays a video in the embedded player, and links to its watch page", async () => {
  await createVideo({ id: "aB3_x-9QkLm" });

  expect(await getRefreshed("/videos/aB3_x-9QkLm")).toMatchObject({
    playback: { type: "embed", videoId: "aB3_x-9QkLm", isEmbeddable: true },
    watchUrl: "https://www.youtube.com/watch?v=aB3_x-9QkLm",
  });
});

it("streams a video that has a stream URL", async () => {
  const video = await createVideo({ streamUrl: "https://cdn.example/routine.mp4" });

  const detail = await getRefreshed(`/videos/${video.id}`);

  expect(detail.playback).toEqual({ type: "stream", url: "https://cdn.example/routine.mp4" });
});

it("orders mentions by time, untimed ones last", async () => {
  const video = await createVideo();
  for (const timestampSec of [90, null, 0]) await createMention({ video, timestampSec });

  const detail = await getRefreshed(`/videos/${video.id}`);

  expect(detail.mentions.map((mention) => mention.timestampSec)).toEqual([0, 90, null]);
});

it("omits a hidden mention", async () => {
  const mention = await createMention({ reviewStatus: "rejected" });

  const detail = await getRefreshed(`/videos/${mention.videoId}`);

  expect(detail.mentions).toEqual([]);
});

it("keeps the mentions of a removed video", async () => {
  const video = await createVideo({ isAvailable: false });
  await createMention({ video, quote: "My third jar." });

  expect(await getRefreshed(`/videos/${video.id}`)).toMatchObject({
    isAvailable: false,
    mentions: [{ quote: "My third jar." }],
  });
});

it("replies not_found to an unknown id", async () => {
  const response = await api.get("/videos/unknown");

  expect([response.status, response.body.code]).toEqual([404, "not_found"]);
});
