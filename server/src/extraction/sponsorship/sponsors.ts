import { takeWhile } from "es-toolkit";
import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { isBrandSuffix, type BrandIndex } from "../matching/brand-index.js";
import { findBrands, findTagKey } from "../matching/find-brands.js";
import { followsConjunction, getSpanTokens } from "../text/passages.js";
import { hasWord, isFunctionWord, type Span, type Token } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Cue } from "./cues.js";

/** Who a cue says paid or gave. The span covers both the cue and the name. */
export interface Sponsor extends Span {
  /** "generic" is a reference such as "they" or "the brand". */
  type: "brand" | "unrelated" | "person" | "generic" | "unnamed";
  brands: string[];
}

interface Name extends Span {
  /** Empty when the name is not a catalog brand. */
  brands: string[];
}

const MAX_SPONSOR_TOKEN_DISTANCE = 8;
const MAX_GRATITUDE_TOKEN_DISTANCE = 5;
const COMPANY_PREPOSITIONS = new Set(["at", "from"]);
const PARTNER_PREPOSITIONS = new Set(["at", "with"]);
const NAME_CONNECTORS = new Set(["and", "at", "new", "with", "x"]);
const DETERMINERS = new Set(["my", "the", "this"]);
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

/** Lists the brands and the words that are not filler in `span`, nearest to the cue first. */
function listNames(index: BrandIndex, cue: Cue, span: Span): Name[] {
  const tokens = getSpanTokens(cue.passage, span);
  const brandMatches = findBrands(index, tokens);
  const names: Name[] = [];
  tokens.forEach((token, offset) => {
    const start = span.start + offset;
    const match = brandMatches.find((brandMatch) => brandMatch.start === offset);
    if (start < (names.at(-1)?.end ?? 0) || (isFiller(token) && match?.type !== "exact")) return;
    names.push({
      start,
      end: span.start + (match?.end ?? offset + 1),
      brands: match?.brands ?? [],
    });
  });
  return span.start < cue.start ? names.reverse() : names;
}

/** Skips a region or a second company: "Pomlo India for sponsoring", "by Sitewright and Pomlo". */
function skipToBrand({ passage, syntax }: Cue, names: Name[]): Name[] {
  const brandIndex = names.findIndex(({ brands }) => brands.length > 0);
  const [nearest] = names;
  const brand = names[brandIndex];
  if (!nearest || !brand || passage.source === "captions") return names;
  const between = getSpanTokens(passage, {
    start: Math.min(nearest.end, brand.end),
    end: Math.max(nearest.end, brand.start),
  });
  const isOnePhrase = between.every((token) => {
    return token.boundary === "word" && (!isFunctionWord(token) || NAME_CONNECTORS.has(token.word));
  });
  const isSponsor =
    syntax === "sponsorBefore" ||
    hasWord(between.slice(-1), PARTNER_PREPOSITIONS) ||
    (syntax === "sponsorAfter" && followsConjunction(passage, brand.start));
  return isOnePhrase && isSponsor ? names.slice(brandIndex) : names;
}

/** Returns the nearest name, with the other brands of its list: "Pomlo, Fresh and Kelvane". */
function selectJoinedNames({ passage, sentence }: Cue, nearest: Name, names: Name[]): Name[] {
  const brandNames = takeWhile(names, ({ brands }) => brands.length > 0);
  const isList = brandNames.some(({ start, end }) => {
    const isJoined = NAME_CONNECTORS.has(passage.tokens[start - 1]?.word ?? "");
    return isJoined || followsConjunction(passage, start) || end === sentence.end;
  });
  return isList ? brandNames : [nearest];
}

function classifySponsor(cue: Cue, span: Span, nearest: Name | undefined): Sponsor["type"] {
  const readSpan =
    span.start < cue.start
      ? { start: nearest?.start ?? span.start, end: span.end }
      : { start: span.start, end: nearest?.end ?? span.end };
  const tokens = getSpanTokens(cue.passage, readSpan);
  // "Our friends at Sitewright" are a company.
  if (hasWord(tokens, PERSONAL_SOURCES) && !hasWord(tokens, COMPANY_PREPOSITIONS)) return "person";
  if (nearest && nearest.brands.length > 0) {
    // "Working with the Pomlo blush" is about a product.
    const isProduct =
      cue.syntax === "brandAfter" &&
      DETERMINERS.has(cue.passage.tokens[nearest.start - 1]?.word ?? "");
    return isProduct && cue.compensation === "paid" ? "unnamed" : "brand";
  }
  if (hasWord(tokens, GENERIC_SPONSORS)) return "generic";
  // A name that follows may also be a link, or consist of function words.
  const hasName = nearest || (cue.syntax === "sponsorAfter" && !cue.passage.text.endsWith(":"));
  return hasName ? "unrelated" : "unnamed";
}

export function findSponsor(index: BrandIndex, cue: Cue): Sponsor {
  const cueSpan = { start: cue.start, end: cue.end };
  if (cue.taggedSponsor !== undefined) {
    const brands = findTagKey(index, cue.taggedSponsor)?.brands ?? [];
    return { ...cueSpan, type: brands.length > 0 ? "brand" : "unrelated", brands };
  }

  const span = getSearchSpan(cue);
  const names = skipToBrand(cue, listNames(index, cue, span));
  const [nearest] = names;
  const type = classifySponsor(cue, span, nearest);
  if (!nearest || type !== "brand") return { ...cueSpan, type, brands: [] };

  const sponsors = selectJoinedNames(cue, nearest, names);
  const brands = sponsors.flatMap((name) => name.brands);
  return { ...joinSpans(cue, sponsors.at(-1) ?? nearest), type: "brand", brands };
}
