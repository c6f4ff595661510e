import type { BrandMatchesByPassage } from "../matching/anchors.js";
import type { ProductMatch } from "../matching/find-products.js";
import { getSpanTokens, type Passage } from "../text/passages.js";
import { hasWord } from "../text/tokens.js";
import type { Cue } from "./cues.js";

/** The brands named on each written line, and in each second of the captions. */
export type BrandLocations = Map<Passage | number, Set<string>>;

const MAX_DISCLOSURE_DISTANCE_SEC = 30;
const PLURAL_WORDS = new Set(["all", "both", "everything", "these", "those"]);

function getLocation(passage: Passage, tokenIndex: number): Passage | number {
  return passage.source === "captions" ? (passage.timestampsSec[tokenIndex] ?? 0) : passage;
}

/** A common word or near miss counts as a brand only where one of its products confirms it. */
export function locateBrands(
  brandMatches: BrandMatchesByPassage,
  productMatches: ProductMatch[],
): BrandLocations {
  const locations: BrandLocations = new Map();
  function addBrand(passage: Passage, tokenIndex: number, brand: string): void {
    const location = getLocation(passage, tokenIndex);
    locations.set(location, (locations.get(location) ?? new Set<string>()).add(brand));
  }

  for (const [passage, matches] of brandMatches) {
    for (const { brands, start } of matches.filter(({ type }) => type === "exact")) {
      for (const brand of brands) addBrand(passage, start, brand);
    }
  }
  for (const { passage, start, product } of productMatches) addBrand(passage, start, product.brand);
  return locations;
}

/**
 * Returns the brands on the cue's line, or within 30 seconds of it in the captions. Speech about
 * one item ("they sent me this") covers only the nearest of those.
 */
export function findNearbyBrands(locations: BrandLocations, cue: Cue): string[] {
  const location = getLocation(cue.passage, cue.start);
  const listBrands = (key: Passage | number): string[] => [...(locations.get(key) ?? [])];
  if (typeof location !== "number") return listBrands(location);

  const isSingleItem =
    cue.compensation === "gifted" &&
    !hasWord(getSpanTokens(cue.passage, cue.sentence), PLURAL_WORDS);
  const brands: string[] = [];
  for (let distanceSec = 0; distanceSec <= MAX_DISCLOSURE_DISTANCE_SEC; distanceSec += 1) {
    brands.push(...listBrands(location - distanceSec), ...listBrands(location + distanceSec));
    if (isSingleItem && brands.length > 0) break;
  }
  return brands;
}
