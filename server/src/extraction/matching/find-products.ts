import type { CatalogIndex } from "../catalog-index.js";
import { appendToGroup } from "../collections.js";
import weights from "../data/score-weights.json" with { type: "json" };
import { followsConjunction, type Passage } from "../text/passages.js";
import type { Span } from "../text/tokens.js";
import { MIN_VISIBLE_CONFIDENCE } from "../types.js";
import { alignNames, type Alignment } from "./align-names.js";
import { findAnchors, type BrandMatchesByPassage } from "./anchors.js";
import type { IndexedProduct } from "./product-names.js";
import { scoreCandidates, type Candidate } from "./score-candidates.js";

/** One occurrence of a product in a passage. The span includes the brand. */
export interface ProductMatch extends Span {
  passage: Passage;
  product: IndexedProduct;
  confidence: number;
}

/** The best candidate for some words, and the others that explain those words about as well. */
interface Selection extends Candidate {
  alternatives: IndexedProduct[];
}

/** A confidence of about 0.4. Weaker candidates are not worth the operator's review. */
const MIN_SCORE = -0.4;
const MAX_ALTERNATIVE_SCORE_GAP = 1.5;

export function isVisible({ confidence }: ProductMatch): boolean {
  return confidence >= MIN_VISIBLE_CONFIDENCE;
}

/** Between two plausible names, prefers the one that explains more of the creator's words. */
function getRank({ score, alignment }: Candidate): number {
  return score + weights.selection.explainedToken * alignment.tokenIndexes.length;
}

/** Whether two names share their first words, as in "Bond Repair Shampoo and Conditioner". */
function isCoordinated(
  selected: Alignment,
  other: Alignment,
  selectionsByToken: Map<number, Selection>,
): boolean {
  const [shorter, longer] = selected.end < other.end ? [selected, other] : [other, selected];
  return (
    shorter.start === longer.start &&
    !selectionsByToken.has(other.end - 1) &&
    !longer.tokenIndexes.includes(shorter.end - 1) &&
    followsConjunction(
      longer.anchor.passage,
      longer.tokenIndexes.find((index) => index >= shorter.end) ?? 0,
    )
  );
}

/** Gives each token of a passage to the best candidate that uses it. */
function selectCandidates(candidates: Candidate[]): Selection[] {
  const selectionsByToken = new Map<number, Selection>();
  for (const { alignment, score } of candidates.toSorted(
    (left, right) => getRank(right) - getRank(left),
  )) {
    const { tokenIndexes, product } = alignment;
    const winner = tokenIndexes.map((index) => selectionsByToken.get(index)).find(Boolean);
    if (!winner || isCoordinated(winner.alignment, alignment, selectionsByToken)) {
      const selection = { alignment, score, alternatives: [] };
      for (const index of tokenIndexes) selectionsByToken.set(index, selection);
    } else if (
      winner.score - score <= MAX_ALTERNATIVE_SCORE_GAP &&
      tokenIndexes.length >= winner.alignment.tokenIndexes.length
    ) {
      winner.alternatives.push(product);
    }
  }
  return [...new Set(selectionsByToken.values())];
}

/** Variants of one product are no ambiguity: the plain one is meant. Different products are. */
function scoreAmbiguity({ alignment: { product }, alternatives }: Selection): number {
  const [firstTerm] = product.terms;
  const isOtherLine = ({ terms }: IndexedProduct): boolean =>
    !terms.some((term) => term.stem === firstTerm?.stem);
  const isOtherKind = ({ type }: IndexedProduct): boolean =>
    type.kinds.at(-1) !== product.type.kinds.at(-1);
  if (alternatives.some(isOtherLine)) return weights.selection.otherLine;
  return alternatives.some(isOtherKind) ? weights.selection.otherKind : 0;
}

function createMatch(selection: Selection, product: IndexedProduct): ProductMatch {
  const { anchor, start, end } = selection.alignment;
  const probability = 1 / (1 + Math.exp(-(selection.score + scoreAmbiguity(selection))));
  return {
    start: anchor.start < anchor.end ? Math.min(start, anchor.start) : start,
    end: Math.max(end, anchor.end),
    passage: anchor.passage,
    product,
    confidence: Math.round(probability * 100) / 100,
  };
}

/** Resolves a short name to the product that the video names in full elsewhere, if there is one. */
function resolveSelections(selections: Selection[]): ProductMatch[] {
  const namedProducts = new Set<IndexedProduct>();
  return selections
    .toSorted((left, right) => getRank(right) - getRank(left))
    .map((selection) => {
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
    for (const candidate of scoreCandidates(alignNames(index, anchor), index.statistics)) {
      if (candidate.score >= MIN_SCORE)
        appendToGroup(candidatesByPassage, anchor.passage, candidate);
    }
  }
  const selections = [...candidatesByPassage.values()].flatMap(selectCandidates);
  return resolveSelections(selections).sort((left, right) => left.start - right.start);
}
