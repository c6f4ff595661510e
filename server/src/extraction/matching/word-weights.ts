import words from "../data/words.json" with { type: "json" };
import { isFunctionWord, type Token } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import { isTypeWord } from "./product-types.js";

export interface WordStatistics {
  brandCount: number;
  /** How many brands use each stem in a product name. */
  brandCountsByStem: Map<string, number>;
}

const MAX_GENERIC_WEIGHT = 0.35;
/** A smaller catalog is weighted as if it had this many brands; its own counts mean little. */
const MIN_BRAND_COUNT = 600;
const DESCRIPTORS = createWordSet(words.descriptors);

export function computeWordStatistics(nameTokensByBrand: Token[][]): WordStatistics {
  const brandCountsByStem = new Map<string, number>();
  for (const tokens of nameTokensByBrand) {
    for (const stem of new Set(tokens.map((token) => token.stem))) {
      brandCountsByStem.set(stem, (brandCountsByStem.get(stem) ?? 0) + 1);
    }
  }
  return { brandCount: Math.max(nameTokensByBrand.length, MIN_BRAND_COUNT), brandCountsByStem };
}

export function isGenericWord(token: Token): boolean {
  return isTypeWord(token) || DESCRIPTORS.has(token.word) || isFunctionWord(token);
}

/** Returns how well a word identifies a product, from 0 (every brand uses it) to 1 (one does). */
export function getWordWeight(
  { brandCount, brandCountsByStem }: WordStatistics,
  token: Token,
): number {
  const rarity = 1 - Math.log(brandCountsByStem.get(token.stem) ?? 1) / Math.log(brandCount + 1);
  return isGenericWord(token) ? Math.min(rarity, MAX_GENERIC_WEIGHT) : rarity;
}
