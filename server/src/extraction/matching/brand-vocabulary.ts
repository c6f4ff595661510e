import { distance } from "fastest-levenshtein";
import { appendToGroup } from "../collections.js";
import synonyms from "../data/synonyms.json" with { type: "json" };
import { isFunctionWord, type Token } from "../text/tokens.js";
import { getPhoneticCode, getWordForms } from "../text/word-forms.js";
import type { IndexedProduct } from "./product-names.js";
import type { WordStatistics } from "./word-weights.js";

/** The words in one brand's product names. */
export interface BrandVocabulary {
  /** Shortest name first. */
  productsByStem: Map<string, IndexedProduct[]>;
  stemsByWord: Map<string, string>;
  /** Each word, and each pair of adjacent words written as one: "eyeshadow" for "Eye Shadow". */
  stemsBySpelling: Map<string, string[]>;
  spellingsByInitial: Map<string, string[]>;
}

const DIGIT_PATTERN = /\d/;
const MAX_EDIT_COUNT = 2;
const MIN_CORRECTED_LENGTH = 4;
const MIN_TYPO_LENGTH = 5;
const MIN_DOUBLE_TYPO_LENGTH = 9;
/** A word that this many brands use is spelt correctly, whatever it resembles. */
const MIN_KNOWN_WORD_BRAND_COUNT = 15;
const MAX_COMPOUND_TOKEN_COUNT = 3;
/** Bounds the work for a brand with thousands of products. */
const MAX_CANDIDATE_COUNT = 80;
const SYNONYM_STEMS = new Map(
  Object.entries(synonyms).map(([word, others]) => [
    word,
    others.map((other) => getWordForms(other).stem),
  ]),
);

export function buildBrandVocabulary(
  products: IndexedProduct[],
  names: Token[][],
): BrandVocabulary {
  const productsByStem = new Map<string, IndexedProduct[]>();
  for (const product of products.toSorted(
    (left, right) => left.terms.length - right.terms.length,
  )) {
    for (const { stem } of product.terms) appendToGroup(productsByStem, stem, product);
  }

  const stemsBySpelling = new Map<string, string[]>();
  for (const tokens of names) {
    tokens.forEach((token, index) => {
      if (!stemsBySpelling.has(token.word)) stemsBySpelling.set(token.word, [token.stem]);
      const next = tokens[index + 1];
      if (next) stemsBySpelling.set(token.folded + next.word, [token.stem, next.stem]);
    });
  }

  const spellingsByInitial = new Map<string, string[]>();
  for (const spelling of stemsBySpelling.keys())
    appendToGroup(spellingsByInitial, spelling.charAt(0), spelling);
  const stemsByWord = new Map(names.flat().map(({ word, stem }) => [word, stem]));
  return { productsByStem, stemsByWord, stemsBySpelling, spellingsByInitial };
}

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function isTypo(word: string, spelling: string): boolean {
  if (Math.min(word.length, spelling.length) < MIN_TYPO_LENGTH) return false;
  if (distance(word, spelling) === 1 || word.length >= MIN_DOUBLE_TYPO_LENGTH) return true;
  // Two swapped letters ("rogue" for "rouge") count as two edits.
  return sortLetters(word) === sortLetters(spelling);
}

/** Returns the stems of the brand's words that `token` misspells, or sounds like. */
function correctSpelling(
  vocabulary: BrandVocabulary,
  statistics: WordStatistics,
  token: Token,
): string[] {
  const { word, stem } = token;
  const brandCount = statistics.brandCountsByStem.get(stem) ?? 0;
  const isKnownWord =
    isFunctionWord(token) ||
    vocabulary.productsByStem.has(stem) ||
    brandCount >= MIN_KNOWN_WORD_BRAND_COUNT;
  if (isKnownWord || word.length < MIN_CORRECTED_LENGTH || DIGIT_PATTERN.test(word)) return [];
  const isHomophone = (spelling: string): boolean =>
    brandCount === 0 && getPhoneticCode(word) === getPhoneticCode(spelling);
  return (vocabulary.spellingsByInitial.get(word.charAt(0)) ?? [])
    .filter(
      (spelling) =>
        Math.abs(word.length - spelling.length) <= MAX_EDIT_COUNT &&
        distance(word, spelling) <= MAX_EDIT_COUNT,
    )
    .filter((spelling) => isTypo(word, spelling) || isHomophone(spelling))
    .flatMap((spelling) => vocabulary.stemsBySpelling.get(spelling) ?? []);
}

/** Lists the stems that each token may stand for, through synonyms, compounds and typos. */
export function resolveStems(
  vocabulary: BrandVocabulary,
  statistics: WordStatistics,
  tokens: Token[],
): string[][] {
  const stemsByToken = tokens.map((token) => [
    token.stem,
    ...(vocabulary.stemsBySpelling.get(token.word) ??
      correctSpelling(vocabulary, statistics, token)),
    ...(SYNONYM_STEMS.get(token.word) ?? []),
  ]);
  tokens.forEach((token, start) => {
    let prefix = token.folded;
    for (let end = start + 2; end <= start + MAX_COMPOUND_TOKEN_COUNT; end += 1) {
      const next = tokens[end - 1];
      if (!next) break;
      const stem = vocabulary.stemsByWord.get(prefix + next.word);
      if (stem) stemsByToken.slice(start, end).forEach((stems) => stems.push(stem));
      prefix += next.folded;
    }
  });
  return stemsByToken;
}

/** Returns the products that share a stem with the text, taking the rarest stems first. */
export function findCandidateProducts(
  vocabulary: BrandVocabulary,
  stems: string[],
): IndexedProduct[] {
  const productLists = [...new Set(stems)]
    .map((stem) => vocabulary.productsByStem.get(stem) ?? [])
    .sort((left, right) => left.length - right.length);
  const candidates = new Set<IndexedProduct>();
  for (const products of productLists) {
    for (const product of products) {
      if (candidates.size === MAX_CANDIDATE_COUNT) return [...candidates];
      candidates.add(product);
    }
  }
  return [...candidates];
}
