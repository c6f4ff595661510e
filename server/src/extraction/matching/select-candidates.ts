import { maxBy } from "es-toolkit";
import weights from "../data/score-weights.json" with { type: "json" };
import {
  measureAmbiguityFeatures,
  measurePlainnessFeatures,
} from "../scoring/alternative-features.js";
import { scoreFeatures } from "../scoring/features.js";
import type { Candidate } from "../scoring/score-candidate.js";
import { followsConjunction } from "../text/passages.js";
import type { Alignment } from "./align-names.js";
import type { IndexedProduct } from "./product-names.js";

/** The best candidate for some words, and the other products that fit those words about as well. */
export interface Selection extends Candidate {
  alternatives: IndexedProduct[];
}

/** Candidates that explain the same words, best first. */
type CandidateGroup = [Candidate, ...Candidate[]];

const MAX_ALTERNATIVE_SCORE_GAP = 2.5;
const MAX_GROUP_SIZE = 12;

/** Orders candidates best first, preferring one that explains more of the creator's words. */
export function compareCandidates(left: Candidate, right: Candidate): number {
  const tokenCountDifference =
    right.alignment.tokenIndexes.length - left.alignment.tokenIndexes.length;
  return right.score - left.score + tokenCountDifference;
}

/** Whether two names share their first words, as in "Bond Repair Shampoo and Conditioner". */
function areCoordinated(left: Alignment, right: Alignment): boolean {
  const [shorter, longer] = left.end < right.end ? [left, right] : [right, left];
  const ownTokenIndex = longer.tokenIndexes.find((index) => index >= shorter.end);
  return (
    shorter.start === longer.start &&
    !longer.tokenIndexes.includes(shorter.end - 1) &&
    ownTokenIndex !== undefined &&
    followsConjunction(longer.anchor.passage, ownTokenIndex)
  );
}

function isAlternative(group: CandidateGroup, { alignment, score }: Candidate): boolean {
  const [best] = group;
  return (
    group.length < MAX_GROUP_SIZE &&
    best.score - score <= MAX_ALTERNATIVE_SCORE_GAP &&
    alignment.tokenIndexes.length >= best.alignment.tokenIndexes.length &&
    group.every((other) => other.alignment.product !== alignment.product)
  );
}

/** Gives each token to the best candidate that uses it. */
function groupCandidates(candidates: Candidate[]): CandidateGroup[] {
  const groupsByToken = new Map<number, CandidateGroup>();
  for (const candidate of candidates.toSorted(compareCandidates)) {
    const { alignment } = candidate;
    const group = alignment.tokenIndexes.map((index) => groupsByToken.get(index)).find(Boolean);
    const hasOwnEnding = !groupsByToken.has(alignment.end - 1);
    if (!group || (hasOwnEnding && areCoordinated(group[0].alignment, alignment))) {
      const newGroup: CandidateGroup = [candidate];
      for (const index of alignment.tokenIndexes) groupsByToken.set(index, newGroup);
    } else if (isAlternative(group, candidate)) {
      group.push(candidate);
    }
  }
  return [...new Set(groupsByToken.values())];
}

function getProduct({ alignment }: Candidate): IndexedProduct {
  return alignment.product;
}

function selectFromGroup(group: CandidateGroup): Selection {
  const products = group.map(getProduct);
  const computeLikelihood = (candidate: Candidate): number => {
    const plainness = measurePlainnessFeatures(candidate, products);
    return Math.exp(candidate.score + scoreFeatures(plainness, weights.plainness));
  };
  const best = maxBy(group, computeLikelihood);
  if (best.coverage.isComplete) {
    const namesakes = group.filter(({ coverage }) => coverage.isComplete);
    return { ...best, alternatives: namesakes.map(getProduct) };
  }

  const likelihoods = new Map(
    group.map((candidate) => [getProduct(candidate), computeLikelihood(candidate)]),
  );
  const ambiguity = measureAmbiguityFeatures(getProduct(best), likelihoods);
  return {
    ...best,
    score: best.score + scoreFeatures(ambiguity, weights.ambiguity),
    alternatives: products,
  };
}

/** Picks one product for each name in a passage. */
export function selectCandidates(candidates: Candidate[]): Selection[] {
  return groupCandidates(candidates).map(selectFromGroup);
}
