import { Command } from "commander";
import { ingestionConfigSchema } from "../ingestion/config.js";
import { ingestVideos } from "../ingestion/ingest-videos.js";
import { setVideoStream } from "../ingestion/video-streams.js";
import { createYouTubeClient } from "../ingestion/youtube-client.js";
import { formatCounts } from "../runs/format-status.js";
import { runCommand } from "./command-context.js";
import { printProgress, printResult } from "./output.js";

const VIDEO_ID_DESCRIPTION = "the YouTube id of a stored video";

function runIngest(): Promise<void> {
  return runCommand({ ingestion: ingestionConfigSchema }, async (context, { ingestion }) => {
    const { counts, failures } = await ingestVideos(context, {
      platform: createYouTubeClient(ingestion.youtube),
      captionsDirectory: ingestion.captionsDirectory,
      onProgress: printProgress,
    });
    printResult(`Ingestion completed: ${formatCounts(counts)}`);
    failures.forEach(printProgress);
    if (failures.length > 0) {
      throw new Error(`${formatCounts({ failureCount: failures.length })}, listed above`);
    }
  });
}

function runSetStream(videoId: string, url: string | null): Promise<void> {
  return runCommand({}, async ({ db }) => {
    await setVideoStream(db, videoId, url);
    printResult(`Video ${videoId} now plays ${url ? "from the stream" : "in YouTube's player"}`);
  });
}

export function createVideosCommand(): Command {
  const command = new Command("videos").description("ingest videos and choose how they play");
  command
    .command("ingest")
    .description("fetch new videos, extract their mentions and rank products now")
    .action(runIngest);
  // A video id can start with "-". allowUnknownOption passes it on as an argument.
  command
    .command("set-stream")
    .description("play a video from a file that you have licensed, instead of YouTube's player")
    .argument("<videoId>", VIDEO_ID_DESCRIPTION)
    .argument("<url>", "the http(s) URL of an MP4 file or an HLS playlist")
    .allowUnknownOption()
    .action(runSetStream);
  command
    .command("clear-stream")
    .description("play a video in YouTube's player again")
    .argument("<videoId>", VIDEO_ID_DESCRIPTION)
    .allowUnknownOption()
    .action((videoId: string) => runSetStream(videoId, null));
  return command;
}
