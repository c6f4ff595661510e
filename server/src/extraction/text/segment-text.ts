import { sumBy } from "es-toolkit";
import type { CaptionCue, VideoText } from "../types.js";
import { segmentDescription } from "./description.js";
import { maskLinks } from "./links.js";
import { createPassage, type Passage } from "./passages.js";

/** In characters. The captions of 18 hours of speech fit. */
const MAX_LENGTHS = { title: 10_000, description: 100_000, captions: 1_000_000 };
/** Cues that start further apart than this are separate remarks, joined by a line break. */
const MAX_CUE_INTERVAL_SEC = 15;
/** Text that nobody said, e.g. "[Music]", "(laughs)", "♪" or the speaker mark ">>". */
const ANNOTATION_PATTERN =
  /\[[^[\]]{0,40}\]|\([a-z ]{0,20}(?:music|laugh|sigh|gasp)[a-z ]{0,20}\)|>>|♪/gi;

/** Joins the cues into one passage, because a product name often spans two of them. */
function joinCaptions(captions: CaptionCue[]): Passage {
  const cues: { startSec: number; offset: number }[] = [];
  let transcript = "";
  for (const { startSec, text } of captions.toSorted(
    (left, right) => left.startSec - right.startSec,
  )) {
    const speech = maskLinks(text).replace(ANNOTATION_PATTERN, " ").replaceAll("\n", " ").trim();
    if (speech === "") continue;
    const previous = cues.at(-1);
    if (previous) transcript += startSec - previous.startSec > MAX_CUE_INTERVAL_SEC ? "\n" : " ";
    cues.push({ startSec, offset: transcript.length });
    transcript += speech;
  }

  const passage = createPassage("captions", transcript);
  let cueIndex = 0;
  passage.timestampsSec = passage.tokens.map(({ startOffset }) => {
    while ((cues[cueIndex + 1]?.offset ?? Infinity) <= startOffset) cueIndex += 1;
    return Math.floor(cues[cueIndex]?.startSec ?? 0);
  });
  return passage;
}

function assertLength(source: Passage["source"], length: number): void {
  if (length > MAX_LENGTHS[source]) {
    throw new RangeError(
      `${source} must have at most ${MAX_LENGTHS[source]} characters, got ${length}`,
    );
  }
}

/** Throws a RangeError when a text exceeds its limit in `MAX_LENGTHS`. */
export function segmentText({ title, description, captions }: VideoText): Passage[] {
  assertLength("title", title.length);
  assertLength("description", description.length);
  assertLength(
    "captions",
    sumBy(captions, (cue) => cue.text.length),
  );
  return [
    createPassage("title", maskLinks(title)),
    ...segmentDescription(description),
    joinCaptions(captions),
  ];
}
