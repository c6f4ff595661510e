import { parseText, tokenizeVTTCue, type VTTNode } from "media-captions";
import { collapseWhitespace } from "./text/excerpts.js";
import type { CaptionCue } from "./types.js";

function getPlainText(nodes: VTTNode[]): string {
  return nodes
    .map((node) => (node.type === "text" ? node.data : getPlainText(node.children)))
    .join("");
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
  const { cues } = await parseText(text, { type: format });
  return removeRepeatedLines(
    cues.map((cue) => ({ startSec: cue.startTime, text: getPlainText(tokenizeVTTCue(cue)) })),
  );
}
