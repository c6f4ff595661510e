import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import type { BrandIndex } from "../matching/brand-index.js";
import { findBrands, findTagKey, isBrandSuffix, type BrandMatch } from "../matching/find-brands.js";
import { getSpanTokens } from "../text/passages.js";
import { hasWord, isFunctionWord, type Span, type Token } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Cue } from "./cues.js";

/** Who a cue says paid or gave. The span covers both the cue and the name. */
export interface Sponsor extends Span {
  type: "brand" | "unrelated" | "person" | "unnamed";
  brands: string[];
}

const MAX_SPONSOR_TOKEN_DISTANCE = 8;
const MAX_GRATITUDE_TOKEN_DISTANCE = 5;
const FILLER_WORDS = createWordSet(disclosureWords.fillerWords);
const PERSONAL_SOURCES = createWordSet(disclosureWords.personalSources);
const GENERIC_SPONSORS = createWordSet(disclosureWords.genericSponsors);

/** Whether a token can stand between a cue and the name: "sponsored by our friends at Pomlo". */
function isFiller(token: Token): boolean {
  return (
    isFunctionWord(token) ||
    isBrandSuffix(token) ||
    FILLER_WORDS.has(token.word) ||
    GENERIC_SPONSORS.has(token.word)
  );
}

function getSearchSpan({ syntax, start, end, sentence }: Cue): Span {
  if (syntax === "sponsorBefore" || syntax === "brandBefore") {
    return { start: Math.max(sentence.start, start - MAX_SPONSOR_TOKEN_DISTANCE), end: start };
  }
  if (syntax === "sponsorAfter" || syntax === "brandAfter") {
    return { start: end, end: Math.min(sentence.end, end + MAX_SPONSOR_TOKEN_DISTANCE) };
  }
  return { start: end, end };
}

/** Widens the cue's span to `name`, and to a "thanks to" before it. */
function joinSpans(cue: Cue, name: Span): Span {
  if (name.start >= cue.end) return { start: cue.start, end: name.end };
  const searchStart = Math.max(cue.sentence.start, name.start - MAX_GRATITUDE_TOKEN_DISTANCE);
  const preceding = getSpanTokens(cue.passage, { start: searchStart, end: name.start });
  const offset = preceding.findLastIndex((token) => token.word === "thank");
  return { start: offset < 0 ? name.start : searchStart + offset, end: cue.end };
}

/** Reads away from the cue, over brands and filler, up to the first other word. */
function readNames(
  index: BrandIndex,
  cue: Cue,
  span: Span,
): { matches: BrandMatch[]; readTokens: Token[]; stopIndex?: number } {
  const tokens = getSpanTokens(cue.passage, span);
  const brandMatches = findBrands(index, tokens);
  const entries = [...tokens.entries()];
  const matches: BrandMatch[] = [];
  const readTokens: Token[] = [];
  for (const [offset, token] of span.start < cue.start ? entries.reverse() : entries) {
    const match = brandMatches.find(({ start, end }) => start <= offset && offset < end);
    readTokens.push(token);
    if (match && (match.type === "exact" || !isFiller(token))) {
      matches.push({ ...match, start: span.start + match.start, end: span.start + match.end });
    } else if (
      matches.length > 0 ? token.word !== "and" && !isBrandSuffix(token) : !isFiller(token)
    ) {
      return { matches, readTokens, stopIndex: span.start + offset };
    }
    if (GENERIC_SPONSORS.has(token.word) && isFunctionWord(token)) break;
  }
  return { matches, readTokens };
}

export function findSponsor(index: BrandIndex, cue: Cue): Sponsor {
  const cueSpan = { start: cue.start, end: cue.end };
  if (cue.taggedSponsor !== undefined) {
    const brands = findTagKey(index, cue.taggedSponsor)?.brands ?? [];
    return { ...cueSpan, type: brands.length > 0 ? "brand" : "unrelated", brands };
  }

  const { matches, readTokens, stopIndex } = readNames(index, cue, getSearchSpan(cue));
  const farthestMatch = matches.at(-1);
  if (farthestMatch) {
    return {
      ...joinSpans(cue, farthestMatch),
      type: "brand",
      brands: matches.flatMap((match) => match.brands),
    };
  }
  const isCompany = readTokens.some((token) => token.word === "at");
  if (hasWord(readTokens, PERSONAL_SOURCES) && !isCompany)
    return { ...cueSpan, type: "person", brands: [] };
  const isUnnamed = stopIndex === undefined || hasWord(readTokens, GENERIC_SPONSORS);
  return { ...cueSpan, type: isUnnamed ? "unnamed" : "unrelated", brands: [] };
}
