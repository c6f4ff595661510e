import type weights from "../data/score-weights.json";
import type { Alignment } from "../matching/align-names.js";
import { isBrandSuffix } from "../matching/brand-index.js";
import { isNumber } from "../text/tokens.js";
import type { Features } from "./features.js";
import type { NameCoverage } from "./name-coverage.js";
import { isContentWord, type NounPhrase } from "./noun-phrase.js";

/** Measures how much of the product's name the creator said. */
export function measureNameFeatures(
  { product, matchedTerms }: Alignment,
  { aligned }: NounPhrase,
  coverage: NameCoverage,
): Features<typeof weights.name> {
  const { omitted, missing, hasPrefix, isComplete } = coverage;
  // E.g. "No. 3", which is a name although it has no content word.
  const isNumberedName = hasPrefix && aligned.some(isNumber);
  return {
    evidence: coverage.evidence,
    share: coverage.share,
    prefix: hasPrefix,
    suffix: matchedTerms.length > 1 && missing.inner.length + missing.trailing.length === 0,
    singleCommonWord:
      matchedTerms.length === 1 && !isComplete && !matchedTerms.some((term) => term.isRare),
    noContentWord:
      !isComplete &&
      !isNumberedName &&
      aligned.every((token) => !isContentWord(token) || isNumber(token) || isBrandSuffix(token)),
    omittedVariant: omitted.some((term) => term.isVariant),
    partialFragrance: product.category === "fragrance" && !isComplete,
  };
}
