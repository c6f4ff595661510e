import { ReadableStream } from "node:stream/web";
import { parseTextStream, tokenizeVTTCue } from "media-captions";
import { collapseWhitespace, LINE_BREAK_PATTERN } from "./text/excerpts.js";
import type { CaptionCue } from "./types.js";

/** E.g. "<c>", "</font>", "<00:00:01.500>" or "{\an8}", but not "<3". */
const TAG_PATTERN = /<(?:\/?[a-z]|\d+:)[^<>]*>|\{\\[^{}]*\}/gi;
const CUE_NUMBER_PATTERN = /^\d+$/;
const TIMING_SEPARATOR = "-->";

/** Removes tags and decodes entities. */
function getPlainText(cueText: string): string {
  const text = cueText.replace(TAG_PATTERN, "").replaceAll("<", "&lt;");
  return tokenizeVTTCue({ text })
    .map((node) => node.data)
    .join("");
}

/** Starts a cue at each timing line, because SRT files put blank lines inside cues too. */
function separateSrtCues(lines: string[]): string[] {
  return lines.flatMap((line, index) => {
    if (line.includes(TIMING_SEPARATOR)) return ["", line.trim()];
    const isCueNumber =
      CUE_NUMBER_PATTERN.test(line.trim()) && lines[index + 1]?.includes(TIMING_SEPARATOR);
    return isCueNumber || line === "" ? [] : [line];
  });
}

function splitCueLines(text: string): string[] {
  return text
    .split("\n")
    .map(collapseWhitespace)
    .filter((line) => line !== "");
}

/** Rolling captions show each line in several consecutive cues. Keeps only its first appearance. */
export function removeRepeatedLines(cues: CaptionCue[]): CaptionCue[] {
  const uniqueCues: CaptionCue[] = [];
  let previousLines = new Set<string>();
  for (const { startSec, text } of cues) {
    const lines = splitCueLines(text);
    const newLines = lines.filter((line) => !previousLines.has(line));
    if (newLines.length > 0) uniqueCues.push({ startSec, text: newLines.join(" ") });
    previousLines = new Set(lines);
  }
  return uniqueCues;
}

/** Parses a caption file into plain-text cues. A cue with invalid timing is skipped. */
export async function parseCaptions(text: string, format: "vtt" | "srt"): Promise<CaptionCue[]> {
  const lines = text.split(LINE_BREAK_PATTERN);
  // The library's `parseText` queues every line at once, which takes quadratic time.
  const stream = ReadableStream.from(format === "srt" ? separateSrtCues(lines) : lines);
  const { cues } = await parseTextStream(stream, { type: format });
  return removeRepeatedLines(
    cues.map((cue) => ({ startSec: cue.startTime, text: getPlainText(cue.text) })),
  );
}
