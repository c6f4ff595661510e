import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { runs } from "../../src/db/schema/runs.js";
import { ingestVideos } from "../../src/ingestion/ingest-videos.js";
import { context, db } from "../support/context.js";
import { createRecordingLogger } from "../support/recording-logger.js";
import {
  API_KEY,
  buildChannel,
  buildDailyVideos,
  buildVideo,
  createSerum,
  listMentions,
  listVideoIds,
  replyWithError,
  replyWithJson,
  startWithCreators,
} from "./support.js";

function buildTwoChannels() {
  const mina = buildChannel([buildVideo({ id: "by-mina" })], { id: "UC-mina", title: "Mina" });
  return [buildChannel([buildVideo()]), mina];
}

it("reports a creator as unavailable when the channels reply has no items key", async () => {
  const { runIngestion, overrides } = await startWithCreators([buildChannel()]);
  overrides.set("/channels", replyWithJson({ pageInfo: { totalResults: 0 } }));

  const { failures } = await runIngestion();

  expect(failures).toEqual(["creator Amara (UC-amara): channel is unavailable on YouTube"]);
});

it("ingests the other creators when one channel is unavailable", async () => {
  const channels = buildTwoChannels();
  const { runIngestion } = await startWithCreators(channels);
  channels.shift();

  const { failures } = await runIngestion();

  expect(failures).toEqual(["creator Amara (UC-amara): channel is unavailable on YouTube"]);
  expect(await listVideoIds()).toEqual(["by-mina"]);
});

it("ingests the other creators when one's requests fail", async () => {
  const { runIngestion, overrides } = await startWithCreators(buildTwoChannels());
  overrides.set("id=routine", replyWithError(500, "backendError", "try later"));

  const { failures } = await runIngestion();

  expect(failures).toEqual([
    "creator Amara (UC-amara): YouTube videos request failed: HTTP 500: backendError: try later",
  ]);
  expect(await listVideoIds()).toEqual(["by-mina"]);
});

it("polls uploads when the channels request fails", async () => {
  const { runIngestion, overrides } = await startWithCreators(buildTwoChannels());
  overrides.set("/channels", replyWithError(500, "backendError"));

  await runIngestion();

  expect(await listVideoIds()).toEqual(["by-mina", "routine"]);
});

it("stores the other videos when one is malformed", async () => {
  const videos = [buildVideo({ id: "malformed", title: null }), buildVideo()];
  const { runIngestion } = await startWithCreators([buildChannel(videos)]);

  const { failures } = await runIngestion();

  expect(failures).toEqual([expect.stringMatching(/^video malformed: .*snippet.title/)]);
  expect(await listVideoIds()).toEqual(["routine"]);
});

it("stores the other videos' mentions when the database rejects one's", async () => {
  await createSerum();
  const { runIngestion } = await startWithCreators([buildChannel(buildDailyVideos(2))]);
  await db.execute(sql`alter table mentions add constraint fault check (video_id <> 'day-1')`);
  onTestFinished(() => db.execute(sql`alter table mentions drop constraint fault`));

  const { counts } = await runIngestion();

  expect(counts.pendingVideoCount).toBe(1);
  expect(await listMentions()).toMatchObject([{ videoId: "day-2" }]);
});

it("extracts the videos that an interrupted run only stored", async () => {
  await createSerum();
  const { runIngestion } = await startWithCreators([buildChannel([buildVideo()])]);
  function interruptAfterPolling(message) {
    if (message.startsWith("Polling")) throw new Error("interrupted");
  }
  await expect(runIngestion({ onProgress: interruptAfterPolling })).rejects.toThrow("interrupted");

  const { counts } = await runIngestion();

  expect(counts).toMatchObject({ newVideoCount: 0, newMentionCount: 1 });
});

it("stores each video and mention once when two ingestions start together", async () => {
  await createSerum();
  const { runIngestion } = await startWithCreators([buildChannel(buildDailyVideos(20))]);

  const [first, second] = await Promise.all([runIngestion(), runIngestion()]);

  expect([...first.failures, ...second.failures]).toEqual([]);
  expect(first.counts.newVideoCount + second.counts.newVideoCount).toBe(20);
  expect(await listMentions()).toHaveLength(20);
});

it("keeps the API key out of the log and the run history", async () => {
  const { platform, overrides } = await startWithCreators([buildChannel()]);
  overrides.set("/", replyWithError(400, "keyInvalid", `${API_KEY} is suspended`));
  const { lines, logger } = createRecordingLogger();

  await ingestVideos({ ...context, logger }, { platform });

  const output = JSON.stringify([lines, await db.select().from(runs)]);
  expect(output).toContain("[redacted] is suspended");
  expect(output).not.toContain(API_KEY);
});
