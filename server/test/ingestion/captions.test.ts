import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it } from "vitest";
import { createProduct } from "../support/factories.js";
import { createTemporaryDirectory } from "../support/temporary-files.js";
import {
  buildChannel,
  buildVideo,
  createSerum,
  listMentions,
  startWithCreators,
} from "./support.js";

const ROLLING_VTT = [
  "WEBVTT",
  "00:00:10.000 --> 00:00:12.000\n \nAcme Dew Serum",
  "00:00:12.000 --> 00:00:12.010\nAcme Dew Serum\n ",
  "00:00:12.010 --> 00:00:14.000\nAcme Dew Serum\nis my favorite",
].join("\n\n");

function buildVtt(startSec, text = "I love the Acme Dew Serum") {
  return `WEBVTT\n\n00:00:${startSec}.000 --> 00:01:00.000\n${text}\n`;
}

async function startWithCaptions(files, description = "") {
  const captionsDirectory = createTemporaryDirectory();
  const writeCaptions = (name, content) => writeFile(join(captionsDirectory, name), content);
  for (const [name, content] of Object.entries(files)) await writeCaptions(name, content);

  await createSerum();
  const youtube = await startWithCreators([buildChannel([buildVideo({ description })])]);
  const runIngestion = (options) => youtube.runIngestion({ captionsDirectory, ...options });
  return { runIngestion, captionsDirectory, writeCaptions };
}

it("stores one mention at 10 s, without repeated words, from a rolling caption", async () => {
  const { runIngestion } = await startWithCaptions({ "routine.en.vtt": ROLLING_VTT });

  await runIngestion();

  expect(await listMentions()).toMatchObject([
    { timestampSec: 10, quote: "Acme Dew Serum is my favorite" },
  ]);
});

it("reads an SRT file with a byte order mark and CRLF line endings", async () => {
  const srt = "\uFEFF1\r\n00:00:15,000 --> 00:00:18,000\r\nI love the Acme Dew Serum\r\n";
  const { runIngestion } = await startWithCaptions({ "routine.SRT": srt });

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ timestampSec: 15 }]);
});

it("removes NUL bytes from captions", async () => {
  const { runIngestion } = await startWithCaptions({
    "routine.vtt": buildVtt(20, "Acme Dew\0 Serum"),
  });

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ quote: "Acme Dew Serum" }]);
});

it("prefers the English file", async () => {
  const files = { "routine.de.vtt": buildVtt(10), "routine.en-GB.vtt": buildVtt(20) };
  const { runIngestion } = await startWithCaptions({ ...files, "routine.fr.vtt": buildVtt(30) });

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ timestampSec: 20 }]);
});

it("gives an untimed mention its time when a file arrives later", async () => {
  const { runIngestion, writeCaptions } = await startWithCaptions({}, "Acme Dew Serum");
  await runIngestion();
  const [{ id }] = await listMentions();
  await writeCaptions("routine.vtt", buildVtt(20));

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ id, timestampSec: 20 }]);
});

it("extracts a video again when its file changes", async () => {
  const { runIngestion, writeCaptions } = await startWithCaptions({ "routine.vtt": buildVtt(20) });
  await runIngestion();
  await writeCaptions("routine.vtt", buildVtt(35, "I really love the Acme Dew Serum"));

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ timestampSec: 35 }]);
});

it("does not extract a video again for an unchanged file", async () => {
  const { runIngestion } = await startWithCaptions({ "routine.vtt": buildVtt(20) });
  await runIngestion();

  expect((await runIngestion()).counts.extractedVideoCount).toBe(0);
});

it("deletes the captions' mentions when their file is emptied", async () => {
  const { runIngestion, writeCaptions } = await startWithCaptions({ "routine.vtt": buildVtt(20) });
  await runIngestion();
  await writeCaptions("routine.vtt", "");

  await runIngestion();

  expect(await listMentions()).toEqual([]);
});

it("ignores other files, and captions of unknown videos", async () => {
  const { runIngestion } = await startWithCaptions({
    "routine.txt": "notes",
    "unknown.vtt": "<html>",
  });

  expect((await runIngestion()).failures).toEqual([]);
});

it.each([
  ["has no valid srt cue in UTF-8", "<html>"],
  ["must be at most 10000000 bytes, got 10000001", "a".repeat(10_000_001)],
])("reports a file that %s, and still reads the description", async (problem, content) => {
  const { runIngestion } = await startWithCaptions(
    { "routine.srt": content },
    "0:42 Acme Dew Serum",
  );

  const { failures } = await runIngestion();

  expect(failures).toEqual([`video routine: routine.srt ${problem}`]);
  expect(await listMentions()).toMatchObject([{ timestampSec: 42 }]);
});

it("reports a missing directory, and still reads the description", async () => {
  const { runIngestion, captionsDirectory } = await startWithCaptions({}, "0:42 Acme Dew Serum");
  await rm(captionsDirectory, { recursive: true });

  const { failures } = await runIngestion();

  expect(failures).toEqual([expect.stringMatching(/^CAPTIONS_DIRECTORY: ENOENT/)]);
  expect(await listMentions()).toHaveLength(1);
});

it("keeps the captions' mentions when their file is damaged", async () => {
  const { runIngestion, writeCaptions } = await startWithCaptions({ "routine.vtt": buildVtt(20) });
  await runIngestion();
  await writeCaptions("routine.vtt", "<html>");

  await runIngestion();

  expect(await listMentions()).toMatchObject([{ timestampSec: 20 }]);
});

it("keeps the captions' mentions in a run without CAPTIONS_DIRECTORY", async () => {
  const { runIngestion } = await startWithCaptions({ "routine.vtt": buildVtt(20) });
  await runIngestion();
  await createProduct();

  const { failures } = await runIngestion({ captionsDirectory: undefined });

  expect(failures).toEqual(["video routine: its caption file is no longer in CAPTIONS_DIRECTORY"]);
  expect(await listMentions()).toMatchObject([{ timestampSec: 20 }]);
});
