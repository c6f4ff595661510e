import { sumBy } from "es-toolkit";
import type { CatalogIndex } from "../catalog-index.js";
import words from "../data/words.json" with { type: "json" };
import { getSpanTokens } from "../text/passages.js";
import { isConnector, isFunctionWord, type Span, type Token } from "../text/tokens.js";
import { MIN_EVIDENCE, type Anchor } from "./anchors.js";
import { findCandidateProducts, type BrandVocabulary } from "./brand-vocabulary.js";
import type { IndexedProduct, NameTerm } from "./product-names.js";
import { resolveStems } from "./resolve-stems.js";
import { isGenericWord, type WordStatistics } from "./word-weights.js";

/** A run of tokens that spell part or all of a product's name. */
export interface Alignment extends Span {
  anchor: Anchor;
  product: IndexedProduct;
  matchedTerms: NameTerm[];
  tokenIndexes: number[];
}

/** A token that stands for at least one word of the brand's product names. */
interface KnownToken {
  token: Token;
  index: number;
  stems: string[];
}

const MIN_SINGLE_TERM_WEIGHT = 0.5;
const MAX_EVIDENCE_SHORTFALL = 0.45;
const MAX_GAP_TOKEN_COUNT = 3;
const MAX_GAP_CONTENT_WORD_COUNT = 2;
const NAME_FILLERS = new Set(words.nameFillers);

/** A token's own stem takes precedence over its synonyms and corrections. */
function matchTerms({ terms }: IndexedProduct, { token, stems }: KnownToken): NameTerm[] {
  const literalTerm = terms.find((term) => term.stem === token.stem);
  return literalTerm ? [literalTerm] : terms.filter((term) => stems.includes(term.stem));
}

/** Whether a name may continue after `gap`: "of the" or "soft matte", but not "which is" or "and a". */
function mayBeInsideName(gap: Token[]): boolean {
  const functionWords = gap.filter(isFunctionWord);
  return (
    gap.length - functionWords.length <= MAX_GAP_CONTENT_WORD_COUNT &&
    functionWords.every((token) => isConnector(token) || NAME_FILLERS.has(token.folded)) &&
    (functionWords.length < 2 || functionWords[0]?.folded !== "and")
  );
}

function canExtend(
  { anchor, product, matchedTerms, end }: Alignment,
  index: number,
  terms: NameTerm[],
): boolean {
  const crossesBrand = end <= anchor.start && index >= anchor.end;
  // In writing, a brand may stand inside a name: "Low Tide de Orvélie Parfum".
  const surroundsBrand = anchor.passage.source !== "captions" && index === anchor.end;
  if (crossesBrand && !surroundsBrand) return false;
  if (index - end > MAX_GAP_TOKEN_COUNT) return false;

  const tokens = anchor.passage.tokens.slice(end, index + 1);
  const gap = tokens.slice(0, -1);
  if (tokens.every((token) => token.boundary === "word")) return mayBeInsideName(gap);
  // Punctuation is inside a name only between two of its consecutive words: "Love, Don't Be Shy".
  const nextTerm =
    product.terms[product.terms.findLastIndex((term) => matchedTerms.includes(term)) + 1];
  return gap.length === 0 && terms.some((term) => term === nextTerm);
}

/** One common word out of a longer name identifies nothing, and a doubtful brand needs more. */
function isSpecific(anchor: Anchor, { terms }: IndexedProduct, matchedTerms: NameTerm[]): boolean {
  const evidence = sumBy(matchedTerms, (term) => term.weight);
  if (evidence < MIN_EVIDENCE[anchor.type] - MAX_EVIDENCE_SHORTFALL) return false;
  return (
    matchedTerms.length > 1 ||
    evidence >= MIN_SINGLE_TERM_WEIGHT ||
    terms.every((term) => term.isOptional || matchedTerms.includes(term))
  );
}

/** Hashtags alone are search keywords, not a mention. */
function isWorthScoring(alignment: Alignment): boolean {
  const { anchor, product, matchedTerms } = alignment;
  return (
    isSpecific(anchor, product, matchedTerms) &&
    getSpanTokens(anchor.passage, alignment).some(({ type }) => type === "word")
  );
}

function alignProduct(
  anchor: Anchor,
  product: IndexedProduct,
  knownTokens: KnownToken[],
): Alignment[] {
  const alignments: Alignment[] = [];
  for (const knownToken of knownTokens) {
    const terms = matchTerms(product, knownToken);
    if (terms.length === 0) continue;
    const { index } = knownToken;
    const current = alignments.at(-1);
    const newTerms = terms.filter((term) => !current?.matchedTerms.includes(term));
    const isRepetition = newTerms.length === 0 && index !== current?.end;
    if (current && !isRepetition && canExtend(current, index, terms)) {
      current.matchedTerms.push(...newTerms);
      current.tokenIndexes.push(index);
      current.end = index + 1;
    } else {
      alignments.push({
        start: index,
        end: index + 1,
        anchor,
        product,
        matchedTerms: terms,
        tokenIndexes: [index],
      });
    }
  }
  return alignments.filter(isWorthScoring);
}

/** A doubtful brand needs one of its own words close by, and a guessed brand a distinctive one. */
function isPromising(
  { passage, type, start, end }: Anchor,
  { productsByStem }: BrandVocabulary,
): boolean {
  if (type === "exact") return true;
  const isVague = type === "commonWord" || type === "heading" ? isFunctionWord : isGenericWord;
  const nearbySpan = { start: start - MAX_GAP_TOKEN_COUNT, end: end + MAX_GAP_TOKEN_COUNT };
  return getSpanTokens(passage, nearbySpan).some(
    (token) => productsByStem.has(token.stem) && !isVague(token),
  );
}

function listKnownTokens(
  anchor: Anchor,
  vocabulary: BrandVocabulary,
  statistics: WordStatistics,
): KnownToken[] {
  const tokens = getSpanTokens(anchor.passage, anchor.window);
  const stemsByToken = resolveStems(vocabulary, statistics, tokens);
  return tokens
    .map((token, offset) => ({
      token,
      index: anchor.window.start + offset,
      stems: stemsByToken[offset] ?? [],
    }))
    .filter(({ index, stems }) => {
      const isBrand = index >= anchor.start && index < anchor.end;
      return !isBrand && stems.some((stem) => vocabulary.productsByStem.has(stem));
    });
}

/** Aligns the text around `anchor` with the name of each product that shares a word with it. */
export function alignNames(index: CatalogIndex, anchor: Anchor): Alignment[] {
  const alignments: Alignment[] = [];
  for (const brand of anchor.brands) {
    const vocabulary = index.vocabulariesByBrand.get(brand);
    if (!vocabulary || !isPromising(anchor, vocabulary)) continue;
    const knownTokens = listKnownTokens(anchor, vocabulary, index.statistics);
    const stems = new Set(knownTokens.flatMap((known) => known.stems));
    for (const product of findCandidateProducts(vocabulary, stems)) {
      const sharedTerms = product.terms.filter((term) => stems.has(term.stem));
      if (isSpecific(anchor, product, sharedTerms)) {
        alignments.push(...alignProduct(anchor, product, knownTokens));
      }
    }
  }
  return alignments;
}
