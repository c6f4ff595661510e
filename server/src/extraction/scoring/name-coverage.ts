import { sumBy } from "es-toolkit";
import type { Alignment } from "../matching/align-names.js";
import type { NameTerm } from "../matching/product-names.js";

/** How much of a product's name an alignment covers. */
export interface NameCoverage {
  /** The summed weight of the matched terms. */
  evidence: number;
  /** The matched share of the name, from 0 to 1, by omission cost. */
  share: number;
  /** Whether the name's first two terms are matched, or a first term that is rare. */
  hasPrefix: boolean;
  omitted: NameTerm[];
  /** The required terms that are omitted before, among and after the matched ones. */
  missing: Record<"leading" | "inner" | "trailing", NameTerm[]>;
  isComplete: boolean;
}

/** Beyond this, a longer name is no stronger evidence. */
const MAX_EVIDENCE = 2;

export function measureNameCoverage({ matchedTerms, product: { terms } }: Alignment): NameCoverage {
  const isMatched = (term: NameTerm): boolean => matchedTerms.includes(term);
  const isMissing = (term: NameTerm): boolean => !term.isOptional && !isMatched(term);
  const firstIndex = terms.findIndex(isMatched);
  const lastIndex = terms.findLastIndex(isMatched);
  const prefixLength = terms[0]?.isRare ? 1 : 2;
  return {
    evidence: Math.min(
      sumBy(matchedTerms, (term) => term.weight),
      MAX_EVIDENCE,
    ),
    share:
      sumBy(matchedTerms, (term) => term.omissionCost) / sumBy(terms, (term) => term.omissionCost),
    hasPrefix: !terms.slice(0, prefixLength).some(isMissing),
    omitted: terms.filter((term) => !isMatched(term)),
    missing: {
      leading: terms.slice(0, firstIndex).filter(isMissing),
      inner: terms.slice(firstIndex, lastIndex).filter(isMissing),
      trailing: terms.slice(lastIndex).filter(isMissing),
    },
    isComplete: !terms.some(isMissing),
  };
}
