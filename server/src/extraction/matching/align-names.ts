import type { CatalogIndex } from "../catalog-index.js";
import { getSpanTokens } from "../text/passages.js";
import { isConnector, isFunctionWord, type Span, type Token } from "../text/tokens.js";
import type { Anchor } from "./anchors.js";
import { findCandidateProducts, type BrandVocabulary } from "./brand-vocabulary.js";
import type { IndexedProduct, NameTerm } from "./product-names.js";
import { resolveStems } from "./resolve-stems.js";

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
const MAX_GAP_TOKEN_COUNT = 3;
const MAX_GAP_CONTENT_WORD_COUNT = 2;

/** A function word is part of a name only in its position there: "Fit Me", but not "fit, trust me". */
function isInNamePosition(
  anchor: Anchor,
  terms: NameTerm[],
  term: NameTerm,
  index: number,
): boolean {
  const { tokens } = anchor.passage;
  const termIndex = terms.indexOf(term);
  if (termIndex === 0 && index === anchor.end) return true;
  return [-1, 1].some((step) => {
    const neighbor = terms[termIndex + step];
    const adjacentToken = [tokens[index + step], tokens[index + 2 * step]].find(
      (token) => token && !isConnector(token),
    );
    return neighbor !== undefined && neighbor.stem === adjacentToken?.stem;
  });
}

function matchTerms(
  anchor: Anchor,
  { terms }: IndexedProduct,
  { token, index, stems }: KnownToken,
): NameTerm[] {
  const matchedTerms = terms.filter((term) => stems.includes(term.stem));
  if (matchedTerms.length === 0) return matchedTerms;
  const literalTerms = matchedTerms.filter((term) => term.stem === token.stem);
  if (literalTerms.length === 0) return matchedTerms;
  return literalTerms.filter(
    (term) => !isFunctionWord(token) || isInNamePosition(anchor, terms, term, index),
  );
}

function canExtend(
  { anchor, product, matchedTerms, end }: Alignment,
  index: number,
  terms: NameTerm[],
): boolean {
  const crossesBrand = end <= anchor.start && index >= anchor.end;
  if (crossesBrand && !product.containsBrand) return false;
  if (index - end > MAX_GAP_TOKEN_COUNT) return false;

  const tokens = anchor.passage.tokens.slice(end, index + 1);
  const gap = tokens.slice(0, -1);
  if (tokens.every((token) => token.boundary === "word")) {
    return gap.filter((token) => !isFunctionWord(token)).length <= MAX_GAP_CONTENT_WORD_COUNT;
  }
  // Punctuation is inside a name only between two of its consecutive words: "Love, Don't Be Shy".
  const nextTerm =
    product.terms[product.terms.findLastIndex((term) => matchedTerms.includes(term)) + 1];
  return gap.length === 0 && terms.some((term) => term === nextTerm);
}

/** One common word out of a longer name identifies nothing. */
function isSpecific({ terms }: IndexedProduct, matchedTerms: NameTerm[]): boolean {
  return (
    matchedTerms.length > 1 ||
    matchedTerms.some((term) => term.weight >= MIN_SINGLE_TERM_WEIGHT) ||
    terms.every((term) => term.isOptional || matchedTerms.includes(term))
  );
}

/** Hashtags alone are search keywords, not a mention. */
function isWorthScoring(alignment: Alignment): boolean {
  const { anchor, product, matchedTerms } = alignment;
  return (
    isSpecific(product, matchedTerms) &&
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
    const terms = matchTerms(anchor, product, knownToken);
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

/** A doubtful brand needs one of its own words close by. */
function isPromising(
  { passage, type, start, end }: Anchor,
  { productsByStem }: BrandVocabulary,
): boolean {
  if (type === "exact") return true;
  const nearbySpan = { start: start - MAX_GAP_TOKEN_COUNT, end: end + MAX_GAP_TOKEN_COUNT };
  return getSpanTokens(passage, nearbySpan).some(
    (token) => productsByStem.has(token.stem) && !isFunctionWord(token),
  );
}

/** Aligns the text around `anchor` with the name of each product that shares a word with it. */
export function alignNames(index: CatalogIndex, anchor: Anchor): Alignment[] {
  const tokens = getSpanTokens(anchor.passage, anchor.window);
  return anchor.brands.flatMap((brand) => {
    const vocabulary = index.vocabulariesByBrand.get(brand);
    if (!vocabulary || !isPromising(anchor, vocabulary)) return [];
    const stemsByToken = resolveStems(vocabulary, index.statistics, tokens);
    const knownTokens = tokens
      .map((token, offset) => ({
        token,
        index: anchor.window.start + offset,
        stems: stemsByToken[offset] ?? [],
      }))
      .filter((known) => known.index < anchor.start || known.index >= anchor.end)
      .filter(({ stems }) => stems.some((stem) => vocabulary.productsByStem.has(stem)));
    const stems = new Set(knownTokens.flatMap((known) => known.stems));
    return findCandidateProducts(vocabulary, stems)
      .filter((product) =>
        isSpecific(
          product,
          product.terms.filter((term) => stems.has(term.stem)),
        ),
      )
      .flatMap((product) => alignProduct(anchor, product, knownTokens));
  });
}
