import type { CatalogIndex } from "../catalog-index.js";
import { appendToGroup } from "../collections.js";
import { scoreCandidate, type Candidate } from "../scoring/score-candidate.js";
import type { Passage } from "../text/passages.js";
import type { Span } from "../text/tokens.js";
import { MIN_VISIBLE_CONFIDENCE } from "../types.js";
import { alignNames } from "./align-names.js";
import { findAnchors, hasBrandTokens, type BrandMatchesByPassage } from "./anchors.js";
import type { IndexedProduct } from "./product-names.js";
import { compareCandidates, selectCandidates, type Selection } from "./select-candidates.js";

/** One occurrence of a product in a passage. The span includes the brand. */
export interface ProductMatch extends Span {
  passage: Passage;
  product: IndexedProduct;
  confidence: number;
}

/** A confidence of about 0.4. Weaker candidates are not worth the operator's review. */
const MIN_SCORE = -0.4;

export function isVisible({ confidence }: ProductMatch): boolean {
  return confidence >= MIN_VISIBLE_CONFIDENCE;
}

function createMatch(selection: Selection, product: IndexedProduct): ProductMatch {
  const { anchor, start, end } = selection.alignment;
  const probability = 1 / (1 + Math.exp(-selection.score));
  return {
    start: hasBrandTokens(anchor) ? Math.min(start, anchor.start) : start,
    end: Math.max(end, anchor.end),
    passage: anchor.passage,
    product,
    confidence: Math.round(probability * 100) / 100,
  };
}

/** Resolves a short name to the product that the video names in full elsewhere, if there is one. */
function resolveSelections(selections: Selection[]): ProductMatch[] {
  const namedProducts = new Set<IndexedProduct>();
  return selections.toSorted(compareCandidates).map((selection) => {
    const { product } = selection.alignment;
    const namedProduct = [product, ...selection.alternatives].find((other) =>
      namedProducts.has(other),
    );
    const match = createMatch(selection, namedProduct ?? product);
    if (isVisible(match)) namedProducts.add(match.product);
    return match;
  });
}

/** Finds the products that the passages name. Matches in one passage are in order of position. */
export function findProducts(
  index: CatalogIndex,
  brandMatches: BrandMatchesByPassage,
): ProductMatch[] {
  const candidatesByPassage = new Map<Passage, Candidate[]>();
  for (const anchor of findAnchors(index, brandMatches)) {
    for (const alignment of alignNames(index, anchor)) {
      const candidate = scoreCandidate(index, alignment);
      if (candidate.score >= MIN_SCORE) {
        appendToGroup(candidatesByPassage, anchor.passage, candidate);
      }
    }
  }
  const selections = [...candidatesByPassage.values()].flatMap(selectCandidates);
  return resolveSelections(selections).sort((left, right) => left.start - right.start);
}
