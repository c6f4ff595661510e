import { getSpanTokens, type Passage } from "../text/passages.js";
import { hasWord, tokenizeText } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import { isHashtag, isWholeLine, type Cue } from "./cues.js";
import { isPartial } from "./extent.js";
import { AFFILIATE_WORDS, LEGEND_WORDS } from "./statements.js";

/** E.g. "*", "**", "†" or "🎁". A plus sign counts only in brackets, since names contain it. */
const MARKER_PATTERN = /\*+|[†‡^°~]+|\(\+\)|(?![®™©])\p{Extended_Pictographic}/gu;
const ASTERISK_WORDS = createWordSet(["asterisk", "asterix", "star", "starred"]);
const STATEMENT_WORDS = createWordSet(["this", "these", "all", "everything"]);

function listMarkers(text: string): string[] {
  return text.match(MARKER_PATTERN) ?? [];
}

export function listLineMarkers({ source, text }: Passage): string[] {
  return source === "description" ? listMarkers(text) : [];
}

/** Whether a marker before the cue is a footnote ("*PR sample") and not emphasis or a bullet. */
function isFootnote(cue: Cue, marker: string, usedMarkers: Set<string>): boolean {
  const { passage, sentence, compensation } = cue;
  if (isHashtag(cue) || passage.text.endsWith(marker) || isPartial(cue)) return false;
  const isAboutVideo = hasWord(getSpanTokens(passage, sentence), STATEMENT_WORDS);
  const isUsed = usedMarkers.has(marker);
  return compensation === "paid" ? isUsed && !isAboutVideo : isUsed || !isAboutVideo;
}

/** Whether the marker means an affiliate link: "*Ad - affiliate link". */
function marksAffiliateLink({ compensation }: Cue, textBefore: string, textAfter: string): boolean {
  const sinceMarker = textBefore.split(MARKER_PATTERN).slice(1).at(-1) ?? "";
  const untilMarker = compensation === "paid" ? textAfter.split(MARKER_PATTERN)[0] : "";
  return hasWord(tokenizeText(sinceMarker + untilMarker), AFFILIATE_WORDS);
}

/**
 * Returns the marker that the cue's line defines, as "* = gifted" and "*PR sample" do, or null if
 * the line is no legend. `usedMarkers` holds the markers on the lines that name products.
 */
export function findDefinedMarker(cue: Cue, usedMarkers: Set<string>): string | null {
  const { passage, sentence } = cue;
  if (passage.source !== "description") return null;
  const tokens = getSpanTokens(passage, sentence);
  const cueOffset = passage.tokens[cue.start]?.startOffset;
  const textBefore = passage.text.slice(passage.tokens[sentence.start - 1]?.endOffset, cueOffset);
  const textAfter = passage.text.slice(cueOffset, passage.tokens[sentence.end]?.startOffset);
  const markerBefore = marksAffiliateLink(cue, textBefore, textAfter)
    ? undefined
    : listMarkers(textBefore).at(-1);
  const markerAfter = listMarkers(textAfter).at(0);

  if (hasWord(tokens, ASTERISK_WORDS)) return markerBefore ?? "*";
  // E.g. "Gifted*".
  if (isWholeLine(cue) && !markerBefore && markerAfter && usedMarkers.has(markerAfter)) {
    return markerAfter;
  }
  if (hasWord(tokens, LEGEND_WORDS) || (textBefore + textAfter).includes("=")) {
    return markerBefore ?? markerAfter ?? null;
  }
  return markerBefore && isFootnote(cue, markerBefore, usedMarkers) ? markerBefore : null;
}
