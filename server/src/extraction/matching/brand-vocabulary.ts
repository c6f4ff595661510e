import { appendToGroup } from "../collections.js";
import type { Token } from "../text/tokens.js";
import type { IndexedProduct } from "./product-names.js";

/** The words in one brand's product names. */
export interface BrandVocabulary {
  /** Shortest name first. */
  productsByStem: Map<string, IndexedProduct[]>;
  stemsByWord: Map<string, string>;
  /** Each word, and each pair of adjacent words written as one: "eyeshadow" for "Eye Shadow". */
  stemsBySpelling: Map<string, string[]>;
  spellingsByTypoKey: Map<string, string[]>;
  wordsByPhoneticCode: Map<string, string[]>;
}

/** Bounds the work for a brand with thousands of products. */
const MAX_CANDIDATE_COUNT = 80;

/** A typo leaves either the first three letters of a word intact, or the first and the last. */
export function listTypoKeys(word: string): string[] {
  return [word.slice(0, 3), word.charAt(0) + word.slice(-1)];
}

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

  const spellingsByTypoKey = new Map<string, string[]>();
  for (const spelling of stemsBySpelling.keys()) {
    for (const key of listTypoKeys(spelling)) appendToGroup(spellingsByTypoKey, key, spelling);
  }

  const stemsByWord = new Map<string, string>();
  const wordsByPhoneticCode = new Map<string, string[]>();
  for (const { word, stem, phoneticCode } of names.flat()) {
    if (!stemsByWord.has(word)) appendToGroup(wordsByPhoneticCode, phoneticCode, word);
    stemsByWord.set(word, stem);
  }
  return { productsByStem, stemsByWord, stemsBySpelling, spellingsByTypoKey, wordsByPhoneticCode };
}

/** Returns the products that share a stem with the text, taking the rarest stems first. */
export function findCandidateProducts(
  vocabulary: BrandVocabulary,
  stems: Set<string>,
): IndexedProduct[] {
  const productLists = [...stems]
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
