import type { BrandMatchesByPassage } from "../matching/anchors.js";
import type { ProductMatch } from "../matching/find-products.js";
import type { Passage } from "../text/passages.js";
import type { Cue } from "./cues.js";

/** The brands named on each written line, and in each second of the captions. */
export type BrandLocations = Map<Passage | number, Set<string>>;

const MAX_DISCLOSURE_DISTANCE_SEC = 30;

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

/** Returns the brands on the cue's line, or within 30 seconds of it in the captions. */
export function findNearbyBrands(locations: BrandLocations, cue: Cue): string[] {
  const location = getLocation(cue.passage, cue.start);
  if (typeof location !== "number") return [...(locations.get(location) ?? [])];
  const brands = new Set<string>();
  for (
    let offsetSec = -MAX_DISCLOSURE_DISTANCE_SEC;
    offsetSec <= MAX_DISCLOSURE_DISTANCE_SEC;
    offsetSec += 1
  ) {
    locations.get(location + offsetSec)?.forEach((brand) => brands.add(brand));
  }
  return [...brands];
}
