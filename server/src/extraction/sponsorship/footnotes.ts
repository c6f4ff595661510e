import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { getSpanTokens, type Passage } from "../text/passages.js";
import { hasWord } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Cue } from "./cues.js";

/** E.g. "*", "**", "†" or "🎁". A plus sign counts only in brackets, since names contain it. */
const MARKER_PATTERN = /\*+|[†‡^°~]+|\(\+\)|(?![®™©])\p{Extended_Pictographic}/gu;
const MAX_LEGEND_LENGTH = 200;
const LEGEND_WORDS = createWordSet(disclosureWords.legendWords);
const ASTERISK_WORDS = createWordSet(["asterisk", "asterix", "star", "starred"]);
const STATEMENT_WORDS = createWordSet(["this", "these", "all", "everything"]);

function listMarkers(text: string): string[] {
  return text.match(MARKER_PATTERN) ?? [];
}

export function listLineMarkers({ source, text }: Passage): Set<string> {
  return new Set(source === "description" ? listMarkers(text) : []);
}

/**
 * Returns the marker that the cue's line defines, as "* = gifted" and "*PR sample" do, or null if
 * the line is no legend. `usedMarkers` holds the markers on the lines that name products.
 */
export function findDefinedMarker(cue: Cue, usedMarkers: Set<string>): string | null {
  const { passage, sentence } = cue;
  if (passage.source !== "description") return null;
  const cueOffset = passage.tokens[cue.start]?.startOffset ?? 0;
  const textBefore = passage.text.slice(Math.max(cueOffset - MAX_LEGEND_LENGTH, 0), cueOffset);
  const textAfter = passage.text.slice(cueOffset, cueOffset + MAX_LEGEND_LENGTH);
  const tokens = getSpanTokens(passage, sentence);
  const markerBefore = listMarkers(textBefore).at(-1);
  const markerAfter = listMarkers(textAfter).at(0);

  if (hasWord(tokens, ASTERISK_WORDS)) return "*";
  const isDefinedAfter = hasWord(
    getSpanTokens(passage, { start: cue.end, end: sentence.end }),
    LEGEND_WORDS,
  );
  if (
    isDefinedAfter &&
    markerAfter &&
    !hasWord(getSpanTokens(passage, { start: sentence.start, end: cue.start }), LEGEND_WORDS)
  )
    return markerAfter;
  if (hasWord(tokens, LEGEND_WORDS) || `${textBefore}${textAfter}`.includes("="))
    return markerBefore ?? markerAfter ?? null;

  // Without a defining word, a marker may be emphasis: "*This video is sponsored*".
  if (markerBefore === undefined || passage.tokens[cue.start]?.type === "hashtag") return null;
  if (textAfter.endsWith(markerBefore)) return null;
  const isStatement = hasWord(tokens, STATEMENT_WORDS);
  if (cue.compensation === "paid")
    return usedMarkers.has(markerBefore) && !isStatement ? markerBefore : null;
  return usedMarkers.has(markerBefore) || !isStatement ? markerBefore : null;
}
