import { sumBy } from "../collections.js";
import weights from "../data/score-weights.json" with { type: "json" };
import { getSpanTokens } from "../text/passages.js";
import { isClauseStart, isFunctionWord, isNumber, type Token } from "../text/tokens.js";
import type { Alignment } from "./align-names.js";
import {
  findNounPhrase,
  getContentWordsBefore,
  isContentWord,
  type NounPhrase,
} from "./noun-phrase.js";
import type { NameTerm } from "./product-names.js";
import { compareForms, compareKinds, detectProductType, isTypeWord } from "./product-types.js";
import { getWordWeight, type WordStatistics } from "./word-weights.js";

export interface Candidate {
  alignment: Alignment;
  /** The log-odds that the text names the alignment's product. */
  score: number;
}

/** Beyond this, a longer name is no stronger evidence. */
const MAX_EVIDENCE = 2;
const MIN_RARE_WORD_WEIGHT = 0.95;
const ATTRIBUTION_WORDS = new Set(["by", "from", "de", "von"]);
const INDEFINITE_WORDS = new Set(["a", "an", "any", "some", "your", "every"]);

function getEvidence({ matchedTerms }: Alignment): number {
  return Math.min(
    sumBy(matchedTerms, (term) => term.weight),
    MAX_EVIDENCE,
  );
}

function getCoverage({ matchedTerms, product }: Alignment): number {
  return (
    sumBy(matchedTerms, (term) => term.omissionCost) /
    sumBy(product.terms, (term) => term.omissionCost)
  );
}

/** Sums the terms that are omitted between two matched ones, which creators rarely do. */
function getSkippedWeight({ matchedTerms, product: { terms } }: Alignment): number {
  const isMatched = (term: NameTerm): boolean => matchedTerms.includes(term);
  const innerTerms = terms.slice(terms.findIndex(isMatched), terms.findLastIndex(isMatched));
  return sumBy(innerTerms, (term) => (isMatched(term) ? 0 : term.omissionCost));
}

function isComplete({ matchedTerms, product }: Alignment): boolean {
  return product.terms.every((term) => term.isOptional || matchedTerms.includes(term));
}

/** Whether the creator said how the name starts: its first two words, or a first word that is rare. */
function hasNamePrefix({ matchedTerms, product: { terms } }: Alignment): boolean {
  const prefixLength = (terms[0]?.weight ?? 0) >= MIN_RARE_WORD_WEIGHT ? 1 : 2;
  return terms
    .slice(0, prefixLength)
    .every((term) => term.isOptional || matchedTerms.includes(term));
}

/** Scores how much of the product's name the creator said. */
function scoreName(alignment: Alignment): number {
  const { product, matchedTerms } = alignment;
  const tokens = getSpanTokens(alignment.anchor.passage, alignment);
  const omittedTerms = product.terms.filter((term) => !matchedTerms.includes(term));

  let score =
    weights.name.evidence * getEvidence(alignment) + weights.name.coverage * getCoverage(alignment);
  if (hasNamePrefix(alignment)) score += weights.name.prefix;
  if (isComplete(alignment)) score += weights.name.complete;
  if (tokens.length === 1) score += weights.name.singleWord;
  if (omittedTerms.some((term) => term.isVariant)) score += weights.name.omittedVariant;
  if (
    tokens.every((token) => isFunctionWord(token) || isNumber(token)) &&
    omittedTerms.length > 0
  ) {
    score += weights.name.noContentWord;
  }
  if (tokens.every((token) => token.type !== "word")) score += weights.name.onlyTags;
  score += weights.name.skippedWeight * getSkippedWeight(alignment);
  return score + weights.name.omittedTerm * omittedTerms.length;
}

/** Penalizes words that the name lacks. In place of omitted words, they name a sibling product. */
function scoreUnexplainedWords(
  alignment: Alignment,
  phrase: NounPhrase,
  statistics: WordStatistics,
): number {
  const sumWeights = (tokens: Token[]): number => {
    const words = tokens.filter((token) => !isNumber(token) && !isTypeWord(token));
    return sumBy(words, (token) => getWordWeight(statistics, token));
  };
  const innerWeight = sumWeights([...phrase.leading, ...phrase.inserted]);
  const trailingWeight = sumWeights(phrase.trailing);
  // In unpunctuated speech, the words after a name may belong to the next sentence.
  const isNameEndKnown =
    alignment.anchor.passage.source !== "captions" || phrase.trailing.some(isTypeWord);
  const unexplainedWeight = innerWeight + (isNameEndKnown ? trailingWeight : 0);

  let score =
    weights.unexplained.inner * innerWeight + weights.unexplained.trailing * trailingWeight;
  score +=
    weights.unexplained.substitution *
    Math.min(unexplainedWeight, 1) *
    (1 - getCoverage(alignment));
  // A fragrance has no shades, so an extra word names a flanker: "Low Tide Intense".
  if (alignment.product.isFragrance && unexplainedWeight > 0) score += weights.unexplained.flanker;
  return score;
}

function scoreType(alignment: Alignment, phrase: NounPhrase): number {
  const tokens = [
    ...phrase.leading,
    ...getSpanTokens(alignment.anchor.passage, alignment),
    ...phrase.trailing,
  ];
  const statedType = detectProductType(tokens);
  const kind = compareKinds(statedType, alignment.product.type);
  const form = compareForms(statedType, alignment.product.type);
  // "Cloud Paint blush" adds a type to a name. "Cloud blush" puts a type in place of part of it.
  const replacesName =
    [kind, form].includes("unlisted") && ![kind, form].includes("same") && !isComplete(alignment);
  return weights.kind[kind] + weights.form[form] + (replacesName ? weights.unexplained.type : 0);
}

/** Whether a name before the brand belongs elsewhere, as in "Blush: Pomlo Jelly Lip Oil". */
function isDetachedFromBrand({ anchor, product, end }: Alignment, { gap }: NounPhrase): boolean {
  if (end > anchor.start || ATTRIBUTION_WORDS.has(gap.at(-1)?.folded ?? "")) return false;
  if (product.containsBrand && gap.length === 0) return false;
  const { tokens, source } = anchor.passage;
  const next = tokens[anchor.end];
  return (
    source === "captions" ||
    (next !== undefined && !isClauseStart(tokens, anchor.end) && isContentWord(next))
  );
}

/** Whether the name has another owner, as in "Zara Low Tide", "Low Tide by Zara" or "a clay mask". */
function hasOtherOwner({ anchor, start, end }: Alignment, { trailing }: NounPhrase): boolean {
  if (anchor.type === "exact" || anchor.type === "misspelt" || anchor.type === "heading")
    return false;
  const { tokens } = anchor.passage;
  const firstIndex = anchor.type === "commonWord" ? Math.min(anchor.start, start) : start;
  return (
    getContentWordsBefore(tokens, firstIndex, 1).length > 0 ||
    INDEFINITE_WORDS.has(tokens[firstIndex - 1]?.folded ?? "") ||
    (end > anchor.start && ATTRIBUTION_WORDS.has(tokens[end + trailing.length]?.folded ?? ""))
  );
}

/** Scores how surely the name belongs to the anchor's brand. A doubtful brand needs a rarer name. */
function scoreBrand(alignment: Alignment, phrase: NounPhrase): number {
  const { anchor, start, end } = alignment;
  const { bias, minEvidence } = weights.anchors[anchor.type];
  const separatingTokens = anchor.passage.tokens.slice(
    Math.min(end, anchor.end),
    Math.max(start, anchor.start) + 1,
  );
  const crossesSentence =
    anchor.start < anchor.end && separatingTokens.some((token) => token.boundary === "sentence");

  let score =
    bias + weights.brand.evidenceShortfall * Math.max(minEvidence - getEvidence(alignment), 0);
  score += weights.brand.gapToken * phrase.gap.length;
  // After the brand and a product, further words usually name its shade.
  if (
    start > anchor.end &&
    phrase.gap.slice(0, phrase.gap.length - phrase.leading.length).some(isTypeWord)
  )
    score += weights.brand.afterOtherProduct;
  if (crossesSentence) score += weights.brand.otherSentence;
  if (isDetachedFromBrand(alignment, phrase)) score += weights.brand.detached;
  if (hasOtherOwner(alignment, phrase)) score += weights.brand.otherOwner;
  return score;
}

export function scoreCandidate(alignment: Alignment, statistics: WordStatistics): Candidate {
  const phrase = findNounPhrase(alignment);
  const score =
    scoreName(alignment) +
    scoreUnexplainedWords(alignment, phrase, statistics) +
    scoreType(alignment, phrase) +
    scoreBrand(alignment, phrase);
  return { alignment, score };
}
