import { sumBy } from "../collections.js";
import weights from "../data/score-weights.json" with { type: "json" };
import { isFunctionWord, isNumber } from "../text/tokens.js";
import type { Alignment } from "./align-names.js";
import { measureNameCoverage, type NameCoverage } from "./name-coverage.js";
import { findNounPhrase, type NounPhrase } from "./noun-phrase.js";
import {
  compareForms,
  compareKinds,
  detectProductType,
  isTypeWord,
  isVariantWord,
} from "./product-types.js";
import { scoreBrand } from "./score-brand.js";
import { getWordWeight, isGenericWord, type WordStatistics } from "./word-weights.js";

export interface Candidate {
  alignment: Alignment;
  /** The log-odds that the text names the alignment's product. */
  score: number;
  /** Whether the text has every required term of the name. */
  isComplete: boolean;
}

const NAME_POSITIONS = ["leading", "inner", "trailing"] as const;

/** Scores how much of the product's name the creator said. */
function scoreName(
  { product }: Alignment,
  { aligned }: NounPhrase,
  coverage: NameCoverage,
): number {
  const { omitted, missing, isComplete } = coverage;
  let score = weights.name.evidence * coverage.evidence + weights.name.share * coverage.share;
  score += weights.name.omittedTerm * omitted.length;
  score += weights.name.missingInnerTerm * sumBy(missing.inner, (term) => term.weight);
  if (coverage.hasPrefix) score += weights.name.prefix;
  if (isComplete) score += weights.name.complete;
  if (aligned.length === 1) score += weights.name.singleWord;
  if (omitted.some((term) => term.isVariant)) score += weights.name.omittedVariant;
  if (product.isFragrance && !isComplete) score += weights.name.partialFragrance;
  if (!isComplete && aligned.every((token) => isFunctionWord(token) || isNumber(token))) {
    score += weights.name.noContentWord;
  }
  return score;
}

/** Penalizes words that the name lacks. In place of missing terms, they name a sibling product. */
function scoreUnexplainedWords(
  { anchor, product }: Alignment,
  phrase: NounPhrase,
  coverage: NameCoverage,
  statistics: WordStatistics,
): number {
  // In speech, the words after a name may be the rest of the sentence.
  const isNameEndKnown =
    anchor.passage.source !== "captions" ||
    phrase.trailing.some((token) => isTypeWord(token) || isVariantWord(token));
  let score = 0;
  for (const position of NAME_POSITIONS) {
    const words = phrase[position].filter((token) => !isNumber(token) && !isTypeWord(token));
    if (words.length === 0 || (position === "trailing" && !isNameEndKnown)) continue;
    score +=
      weights.unexplained[position] * sumBy(words, (token) => getWordWeight(statistics, token));
    const missingCount = coverage.missing[position].length;
    // Everyday words in place of a longer run of terms are a paraphrase.
    const isParaphrase =
      coverage.hasPrefix && missingCount > words.length && words.every(isGenericWord);
    if (missingCount > 0) score += weights.substitution[isParaphrase ? "paraphrase" : position];
    if (words.some(isVariantWord))
      score += weights.unexplained[product.isFragrance ? "fragranceVariant" : "variant"];
    // A fragrance has no shades, so any extra word may name another fragrance.
    if (product.isFragrance) score += weights.unexplained.fragrance;
  }
  return score;
}

function scoreType({ product }: Alignment, phrase: NounPhrase, coverage: NameCoverage): number {
  const statedType = detectProductType([...phrase.leading, ...phrase.aligned, ...phrase.trailing]);
  const kind = compareKinds(statedType, product.type);
  const form = compareForms(statedType, product.type);
  // "Cloud Paint blush" adds a type to a name. "Cloud blush" puts a type in place of part of it.
  const addsType = [kind, form].includes("unlisted") && ![kind, form].includes("same");

  let score = weights.kind[kind] + weights.form[form];
  if (addsType && !coverage.isComplete) score += weights.substitution.type;
  // "Soft Skin Foundation" is less likely to mean the Soft Skin Foundation Stick.
  if (kind === "same" && form === "unstated" && product.type.forms.length > 0)
    score += weights.name.omittedForm;
  return score;
}

export function scoreCandidates(alignments: Alignment[], statistics: WordStatistics): Candidate[] {
  return alignments.map((alignment) => {
    const phrase = findNounPhrase(alignment);
    const coverage = measureNameCoverage(alignment);
    const score =
      scoreName(alignment, phrase, coverage) +
      scoreUnexplainedWords(alignment, phrase, coverage, statistics) +
      scoreType(alignment, phrase, coverage) +
      scoreBrand(alignment, phrase, coverage);
    return { alignment, score, isComplete: coverage.isComplete };
  });
}
