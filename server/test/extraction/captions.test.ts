import { expect, it } from "vitest";
import { parseCaptions } from "../../src/extraction/captions.js";
import { extractFrom } from "./fixtures.js";

it("yields one mention without repeated words from rolling captions", async () => {
  const file = [
    "WEBVTT",
    "00:00:10.000 --> 00:00:12.000 align:start position:0%\n \nPomlo<00:00:10.400><c> Jelly</c><00:00:11.000><c> Lip Oil</c>",
    "00:00:12.000 --> 00:00:12.010\nPomlo Jelly Lip Oil\n ",
    "00:00:12.010 --> 00:00:14.000\nPomlo Jelly Lip Oil\nis<00:00:12.500><c> lovely</c>",
  ].join("\n\n");

  const { mentions } = extractFrom({ captions: await parseCaptions(file, "vtt") });

  expect(mentions).toMatchObject([{ timestampSec: 10, quote: "Pomlo Jelly Lip Oil is lovely" }]);
});

it("decodes entities and joins the lines of a cue", async () => {
  const file =
    "WEBVTT\n\nNOTE draft\n\n00:01.500 --> 00:03.000\n<v Noor>Fenn &amp; Tarrow&nbsp;\nagain";

  expect(await parseCaptions(file, "vtt")).toEqual([
    { startSec: 1.5, text: "Fenn & Tarrow again" },
  ]);
});

it("reads SRT with a byte order mark, CRLF and font tags", async () => {
  const file =
    '\uFEFF1\r\n01:00:02,250 --> 01:00:04,000\r\nso<font color="#CCCCCC"> glossy</font>\r\n';

  expect(await parseCaptions(file, "srt")).toEqual([{ startSec: 3602.25, text: "so glossy" }]);
});

it("skips a cue with invalid timing", async () => {
  const file = "WEBVTT\n\nsoon --> later\nlost\n\n00:05.000 --> 00:06.000\nkept";

  expect(await parseCaptions(file, "vtt")).toEqual([{ startSec: 5, text: "kept" }]);
});

it("returns no cues for an empty file", async () => {
  expect(await parseCaptions("", "srt")).toEqual([]);
});

it("reads SRT cues whose blank lines are misplaced", async () => {
  const file =
    "1\n00:00:01,000 --> 00:00:02,000\n\nfirst\n \n2\n00:00:03,000 --> 00:00:04,000\nsecond";

  expect(await parseCaptions(file, "srt")).toEqual([
    { startSec: 1, text: "first" },
    { startSec: 3, text: "second" },
  ]);
});

it("keeps a less-than sign that starts no tag", async () => {
  const file = "1\n00:00:01,000 --> 00:00:02,000\nI <3 this <i>so</i> much";

  expect(await parseCaptions(file, "srt")).toEqual([{ startSec: 1, text: "I <3 this so much" }]);
});
