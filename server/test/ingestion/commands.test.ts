import { describe, expect, it } from "vitest";
import { createCreatorsCommand } from "../../src/cli/creators-command.js";
import { createVideosCommand } from "../../src/cli/videos-command.js";
import { executeCommand } from "../support/execute-command.js";
import { createVideo } from "../support/factories.js";
import {
  buildChannel,
  buildVideo,
  createSerum,
  ingestOneVideo,
  listVideos,
  startWithCreators,
  startYouTube,
} from "./support.js";

function toEnvironment({ config }) {
  return { YOUTUBE_API_KEY: config.apiKey, YOUTUBE_API_URL: config.apiUrl, CAPTIONS_DIRECTORY: "" };
}

describe("creators", () => {
  it("adds the other creators when one is unknown, and fails", async () => {
    const environment = toEnvironment(await startYouTube([buildChannel()]));

    const result = await executeCommand(
      createCreatorsCommand(),
      ["add", "@nobody", "@amara"],
      environment,
    );

    expect(result).toEqual({
      stdout: ["Added Amara (UC-amara)"],
      stderr: ['@nobody: YouTube has no channel "@nobody"'],
      errorMessage: "could not add 1 of 2 creators",
    });
  });

  it("lists each creator's videos and last poll", async () => {
    await ingestOneVideo();

    const { stdout } = await executeCommand(createCreatorsCommand(), ["list"]);

    expect(stdout).toEqual([
      "Channel id  Handle  Name   Videos  Last video            Last poll",
      "UC-amara    @amara  Amara  1       2027-01-08 12:00 UTC  2027-01-09 12:00 UTC",
    ]);
  });
});

describe("videos ingest", () => {
  it("prints its result to standard output and its progress to standard error", async () => {
    await createSerum();
    const environment = toEnvironment(await startWithCreators([buildChannel([buildVideo()])]));

    const { stdout, stderr } = await executeCommand(createVideosCommand(), ["ingest"], environment);

    expect(stdout).toEqual([
      "Ingestion completed: 1 polled creator, 1 new video, 1 extracted video, 1 new mention, 3 quota units",
    ]);
    expect(stderr).toContain("Extracting videos: 1 of 1");
  });

  it("lists what failed, and fails", async () => {
    const channels = [buildChannel()];
    const environment = toEnvironment(await startWithCreators(channels));
    channels.pop();

    const result = await executeCommand(createVideosCommand(), ["ingest"], environment);

    expect(result.stderr.at(-1)).toBe(
      "creator Amara (UC-amara): channel is unavailable on YouTube",
    );
    expect(result.errorMessage).toBe("1 failure, listed above");
  });
});

describe("video streams", () => {
  const STREAM_URL = "https://media.example/routine.mp4";

  it("sets the stream of a video whose id starts with a hyphen", async () => {
    await createVideo({ id: "-hx3_9fT" });

    await executeCommand(createVideosCommand(), ["set-stream", "-hx3_9fT", STREAM_URL]);

    expect(await listVideos()).toMatchObject([{ streamUrl: STREAM_URL }]);
  });

  it("clears a stream", async () => {
    await createVideo({ id: "routine", streamUrl: STREAM_URL });

    await executeCommand(createVideosCommand(), ["clear-stream", "routine"]);

    expect(await listVideos()).toMatchObject([{ streamUrl: null }]);
  });

  it.each([
    ["routine", "file:///routine.mp4", 'url must be an http(s) URL, got "file:///routine.mp4"'],
    ["unknown", STREAM_URL, 'videoId "unknown" is not a stored video'],
  ])("refuses set-stream %s %s", async (videoId, url, expectedMessage) => {
    await createVideo({ id: "routine" });

    const result = await executeCommand(createVideosCommand(), ["set-stream", videoId, url]);

    expect(result.errorMessage).toBe(expectedMessage);
  });
});
