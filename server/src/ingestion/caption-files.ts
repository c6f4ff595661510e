import { opendir, readFile, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import { parseCaptions } from "../extraction/captions.js";
import type { CaptionCue } from "../extraction/types.js";

const MAX_FILE_SIZE_BYTES = 10_000_000;

/** Captures the video id of e.g. "dQw4-9WgXcQ.srt" or "dQw4-9WgXcQ.en-GB.vtt". */
const FILE_NAME_PATTERN = /^([\w-]+)(?:\.[\w-]+)?\.(?:vtt|srt)$/i;

/** Matches a file name that has an English language tag or none, e.g. "a.en-GB.vtt" or "a.srt". */
const ENGLISH_FILE_NAME_PATTERN = /^[\w-]+(?:\.en(?:[-_][\w-]+)?)?\.\w+$/i;

export interface Captions {
  cues: CaptionCue[];
  /** Null for a video without a caption file. */
  version: string | null;
}

/** Extraction reads English. Among equals, the choice does not depend on the directory's order. */
function isPreferredFile(path: string, otherPath: string): boolean {
  const isEnglish = ENGLISH_FILE_NAME_PATTERN.test(basename(path));
  const isOtherEnglish = ENGLISH_FILE_NAME_PATTERN.test(basename(otherPath));
  return isEnglish === isOtherEnglish ? path < otherPath : isEnglish;
}

/** Returns the path of one caption file per video id. */
export async function listCaptionFiles(directory: string): Promise<Map<string, string>> {
  const paths = new Map<string, string>();
  for await (const { name } of await opendir(directory)) {
    const videoId = FILE_NAME_PATTERN.exec(name)?.[1];
    if (!videoId) continue;
    const path = join(directory, name);
    const otherPath = paths.get(videoId);
    if (!otherPath || isPreferredFile(path, otherPath)) paths.set(videoId, path);
  }
  return paths;
}

/** Returns a value that changes when the file is replaced or edited, without reading the file. */
export async function getCaptionsVersion(path: string): Promise<string> {
  const { size, mtimeMs } = await stat(path);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`${basename(path)} must be at most ${MAX_FILE_SIZE_BYTES} bytes, got ${size}`);
  }
  return `${basename(path)}:${size}:${mtimeMs}`;
}

/** Reads a UTF-8 caption file. An empty file is valid, and other text without a cue is not. */
export async function readCaptionFile(path: string): Promise<Captions> {
  // The version is read first, so that a file that is still being written is read again later.
  const version = await getCaptionsVersion(path);
  const text = new TextDecoder().decode(await readFile(path));
  if (text.trim() === "") return { cues: [], version };

  const format = path.toLowerCase().endsWith(".srt") ? "srt" : "vtt";
  const cues = await parseCaptions(text, format);
  if (cues.length === 0) throw new Error(`${basename(path)} has no valid ${format} cue in UTF-8`);
  return { cues, version };
}
