import { inArray } from "drizzle-orm";
import { chunk, filterAsync } from "es-toolkit";
import { videoIngestionStates } from "../db/schema/videos.js";
import {
  getCaptionsVersion,
  listCaptionFiles,
  readCaptionFile,
  type Captions,
} from "./caption-files.js";
import { requestExtraction } from "./extraction-queue.js";
import { recordFailure, type IngestionRun } from "./ingestion-run.js";

const SCAN_BATCH_SIZE = 1000;
const NO_CAPTIONS: Captions = { cues: [], version: null };

/** The path of each video's caption file, by video id. */
export type CaptionPaths = Map<string, string>;

interface CaptionState {
  videoId: string;
  captionsVersion: string | null;
}

async function hasChangedCaptions(paths: CaptionPaths, state: CaptionState): Promise<boolean> {
  const path = paths.get(state.videoId);
  if (!path) return false;
  // An unreadable file counts as changed, so that its video's extraction reports the error.
  const version = await getCaptionsVersion(path).catch(() => undefined);
  return version !== state.captionsVersion;
}

async function findCaptionPaths(run: IngestionRun): Promise<CaptionPaths> {
  try {
    if (run.captionsDirectory) return await listCaptionFiles(run.captionsDirectory);
  } catch (error) {
    recordFailure(run, "CAPTIONS_DIRECTORY", error);
  }
  return new Map();
}

/** Lists the caption files, and requests extraction of the videos whose file is new or changed. */
export async function scanCaptionFiles(run: IngestionRun): Promise<CaptionPaths> {
  const paths = await findCaptionPaths(run);
  const { videoId, captionsVersion } = videoIngestionStates;
  for (const videoIds of chunk([...paths.keys()], SCAN_BATCH_SIZE)) {
    const states = await run.db
      .select({ videoId, captionsVersion })
      .from(videoIngestionStates)
      .where(inArray(videoId, videoIds));
    const changedStates = await filterAsync(states, (state) => hasChangedCaptions(paths, state));
    const changedIds = changedStates.map((state) => state.videoId);
    await requestExtraction(run.db, changedIds);
  }
  return paths;
}

/**
 * Returns a video's captions. Throws when its last extraction had captions that cannot be read
 * now: an unmounted directory or a damaged file must not delete the mentions found in them.
 */
export async function loadCaptions(
  run: IngestionRun,
  paths: CaptionPaths,
  { videoId, captionsVersion }: CaptionState,
): Promise<Captions> {
  const path = paths.get(videoId);
  if (captionsVersion !== null) {
    if (!path) throw new Error("its caption file is no longer in CAPTIONS_DIRECTORY");
    return readCaptionFile(path);
  }
  try {
    return path ? await readCaptionFile(path) : NO_CAPTIONS;
  } catch (error) {
    recordFailure(run, `video ${videoId}`, error);
    return NO_CAPTIONS;
  }
}
