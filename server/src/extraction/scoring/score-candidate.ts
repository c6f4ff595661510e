import type { CatalogIndex } from "../catalog-index.js";
import weights from "../data/score-weights.json" with { type: "json" };
import type { Alignment } from "../matching/align-names.js";
import { measureBrandFeatures } from "./brand-features.js";
import { measureExtraWordFeatures } from "./extra-word-features.js";
import { scoreFeatures } from "./features.js";
import { measureNameCoverage, type NameCoverage } from "./name-coverage.js";
import { measureNameFeatures } from "./name-features.js";
import { findNounPhrase } from "./noun-phrase.js";
import { measureTypeFeatures } from "./type-features.js";

export interface Candidate {
  alignment: Alignment;
  coverage: NameCoverage;
  /** The log-odds that the text names the alignment's product. */
  score: number;
}

export function scoreCandidate(index: CatalogIndex, alignment: Alignment): Candidate {
  const phrase = findNounPhrase(alignment);
  const coverage = measureNameCoverage(alignment);
  const score =
    scoreFeatures(measureNameFeatures(alignment, phrase, coverage), weights.name) +
    scoreFeatures(
      measureExtraWordFeatures(index, alignment, phrase, coverage),
      weights.extraWords,
    ) +
    scoreFeatures(measureTypeFeatures(alignment, phrase, coverage), weights.type) +
    scoreFeatures(measureBrandFeatures(alignment, phrase, coverage), weights.brand);
  return { alignment, coverage, score };
}
