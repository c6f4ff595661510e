import { range, sortBy, uniq } from "es-toolkit";
import { appendToGroup } from "../collections.js";
import type { BrandMatchesByPassage } from "../matching/anchors.js";
import type { ProductMatch } from "../matching/find-products.js";
import { getSpanTokens } from "../text/passages.js";
import { hasWord, type Token } from "../text/tokens.js";
import type { Cue } from "./cues.js";

/** The brands that are named at each token. */
export type BrandLocations = Map<Token | undefined, string[]>;

const MAX_DISTANCE_SEC = 30;
/** More than 30 seconds of fast speech. Bounds the work on one very long line or cue. */
const MAX_TOKEN_DISTANCE = 150;
const PLURAL_WORDS = new Set(["all", "both", "everything", "these", "those"]);

/** A common word or near miss counts as a brand only where one of its products confirms it. */
export function locateBrands(
  brandMatches: BrandMatchesByPassage,
  productMatches: ProductMatch[],
): BrandLocations {
  const locations: BrandLocations = new Map();
  for (const [{ tokens }, matches] of brandMatches) {
    for (const { brands, start, type } of matches) {
      if (type === "exact") locations.set(tokens[start], [...brands]);
    }
  }
  for (const match of productMatches) {
    for (const token of getSpanTokens(match.passage, match)) {
      appendToGroup(locations, token, match.product.brand);
    }
  }
  return locations;
}

/** E.g. "they sent me these" or "this one was gifted", but not "all of these were gifted". */
function hasSingleGiver({ passage, sentence, compensation, syntax }: Cue): boolean {
  if (passage.source !== "captions" || compensation !== "gifted") return false;
  return syntax !== "unnamed" || !hasWord(getSpanTokens(passage, sentence), PLURAL_WORDS);
}

/**
 * Returns the brands on the cue's line, or within 30 seconds of it in the captions. Speech about a
 * single giver covers only the nearest of those.
 */
export function findNearbyBrands(locations: BrandLocations, cue: Cue): string[] {
  const { tokens, timestampsSec } = cue.passage;
  const nearby = range(cue.start - MAX_TOKEN_DISTANCE, cue.end + MAX_TOKEN_DISTANCE)
    .filter((index) => locations.has(tokens[index]))
    .map((index) => ({
      brands: locations.get(tokens[index]) ?? [],
      distanceSec: Math.abs((timestampsSec[index] ?? 0) - (timestampsSec[cue.start] ?? 0)),
      tokenDistance: Math.abs(index - cue.start),
    }))
    .filter(({ distanceSec }) => distanceSec <= MAX_DISTANCE_SEC);
  const covered = hasSingleGiver(cue)
    ? sortBy(nearby, ["distanceSec", "tokenDistance"]).slice(0, 1)
    : nearby;
  return uniq(covered.flatMap(({ brands }) => brands));
}
