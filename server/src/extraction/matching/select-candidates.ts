import weights from "../data/score-weights.json" with { type: "json" };
import { followsConjunction } from "../text/passages.js";
import type { Alignment } from "./align-names.js";
import type { IndexedProduct } from "./product-names.js";
import type { Candidate } from "./score-candidates.js";

/** The best candidate for some words, and the other products that fit those words about as well. */
export interface Selection extends Candidate {
  alternatives: IndexedProduct[];
}

/** Candidates that explain the same words, best first. */
type CandidateGroup = [Candidate, ...Candidate[]];

const MAX_ALTERNATIVE_SCORE_GAP = 2;
const MAX_GROUP_SIZE = 12;

/** Orders candidates best first, preferring one that explains more of the creator's words. */
export function compareCandidates(left: Candidate, right: Candidate): number {
  const tokenCountDifference =
    right.alignment.tokenIndexes.length - left.alignment.tokenIndexes.length;
  return right.score - left.score + weights.selection.explainedToken * tokenCountDifference;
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

function hasStem({ terms }: IndexedProduct, stem: string | undefined): boolean {
  return terms.some((term) => term.stem === stem);
}

function listSameKind(product: IndexedProduct, products: IndexedProduct[]): IndexedProduct[] {
  return products.filter(({ type }) => type.kinds.at(-1) === product.type.kinds.at(-1));
}

/** Lists the products that repeat the whole name of `product`, such as its mini size. */
function listVariants(product: IndexedProduct, products: IndexedProduct[]): IndexedProduct[] {
  return listSameKind(product, products).filter((other) => {
    return product.terms.every((term) => term.isOptional || hasStem(other, term.stem));
  });
}

/** A short name means its line's main product: the one whose kind and name the others repeat. */
function scoreCentrality(product: IndexedProduct, products: IndexedProduct[]): number {
  const repetitionCount =
    listSameKind(product, products).length * listVariants(product, products).length;
  return weights.selection.centrality * Math.log(repetitionCount);
}

/** Variants of one product are no ambiguity, since the plain one is meant. Other products are. */
function scoreAmbiguity(product: IndexedProduct, products: IndexedProduct[]): number {
  const sameKindCount = listSameKind(product, products).length;
  const siblingCount = sameKindCount - listVariants(product, products).length;
  const hasOtherLine = products.some((other) => {
    return !hasStem(other, product.terms[0]?.stem) && !hasStem(product, other.terms[0]?.stem);
  });

  let score = weights.selection.otherKind * (1 - sameKindCount / products.length);
  score += weights.selection.sibling * (siblingCount / products.length);
  return hasOtherLine ? score + weights.selection.otherLine : score;
}

function selectFromGroup(group: CandidateGroup): Selection {
  if (group[0].isComplete) {
    const namesakes = group.filter(({ isComplete }) => isComplete);
    return { ...group[0], alternatives: namesakes.map(({ alignment }) => alignment.product) };
  }

  const products = group.map(({ alignment }) => alignment.product);
  const getRank = ({ score, alignment }: Candidate): number =>
    score + scoreCentrality(alignment.product, products);
  const best = group.reduce((left, right) => (getRank(right) > getRank(left) ? right : left));
  return {
    ...best,
    score: best.score + scoreAmbiguity(best.alignment.product, products),
    alternatives: products,
  };
}

/** Picks one product for each name in a passage. */
export function selectCandidates(candidates: Candidate[]): Selection[] {
  return groupCandidates(candidates).map(selectFromGroup);
}
