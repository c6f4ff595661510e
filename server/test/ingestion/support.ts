import express from "express";
import { createYouTubeStandIn } from "../../dev/youtube-stand-in.js";
import { mentions } from "../../src/db/schema/mentions.js";
import { videos } from "../../src/db/schema/videos.js";
import { addCreator } from "../../src/ingestion/creators.js";
import { ingestVideos } from "../../src/ingestion/ingest-videos.js";
import { createYouTubeClient } from "../../src/ingestion/youtube-client.js";
import { context, db, getDaysAgo } from "../support/context.js";
import { createProduct } from "../support/factories.js";
import { startLocalServer } from "../support/local-server.js";

export const API_KEY = "secret-api-key";

export function createSerum() {
  return createProduct({ brand: "Acme", name: "Dew Serum" });
}

export function buildVideo(values = {}) {
  const description = "0:42 Acme Dew Serum";
  return { id: "routine", title: "My routine", description, publishedAt: getDaysAgo(1), ...values };
}

/** Builds one video per day, from `firstAgeDays` days ago backwards, with ids such as "day-3". */
export function buildDailyVideos(videoCount, firstAgeDays = 1) {
  return Array.from({ length: videoCount }, (_, index) => {
    const ageDays = firstAgeDays + index;
    return buildVideo({ id: `day-${ageDays}`, publishedAt: getDaysAgo(ageDays) });
  });
}

export function buildChannel(videos = [], values = {}) {
  return { id: "UC-amara", handle: "@amara", title: "Amara", videos, ...values };
}

export function replyWithError(status, reason, message = "request refused") {
  return (_request, response) =>
    response.status(status).json({ error: { message, errors: [{ reason }] } });
}

export function replyWithJson(body) {
  return (_request, response) => response.json(body);
}

/**
 * Serves `channels` to the production client. A handler in `overrides` answers, in place of the
 * stand-in, each request whose URL contains the handler's key.
 */
export async function startYouTube(channels = [], { dailyQuota, timeoutMs } = {}) {
  const requests = [];
  const overrides = new Map();
  const app = express()
    .use((request, response, next) => {
      requests.push(request);
      const key = [...overrides.keys()].find((text) => request.url.includes(text));
      return key ? overrides.get(key)(request, response, next) : next();
    })
    .use(createYouTubeStandIn(() => channels));
  const config = { apiKey: API_KEY, apiUrl: await startLocalServer(app), dailyQuota };
  const platform = createYouTubeClient(config, { timeoutMs, retryDelayMs: 0 });
  const runIngestion = (options) => ingestVideos(context, { platform, ...options });
  return { config, platform, requests, overrides, runIngestion };
}

/** Like `startYouTube`, with each channel already added as a creator. */
export async function startWithCreators(channels, options) {
  const youtube = await startYouTube(channels, options);
  for (const channel of channels) await addCreator(context, youtube.platform, channel.id);
  youtube.requests.length = 0;
  return youtube;
}

/** Creates the serum and ingests one video. Tests edit `video` or `channel`, and ingest again. */
export async function ingestOneVideo(values) {
  const product = await createSerum();
  const video = buildVideo(values);
  const channel = buildChannel([video]);
  const youtube = await startWithCreators([channel]);
  await youtube.runIngestion();
  return { ...youtube, product, channel, video };
}

export function listVideos() {
  return db.select().from(videos).orderBy(videos.id);
}

export async function listVideoIds() {
  return (await listVideos()).map((video) => video.id);
}

export function listMentions() {
  return db.select().from(mentions).orderBy(mentions.videoId, mentions.timestampSec);
}
