import { groupBy } from "es-toolkit";

/** A query with one typo corrected: "lip oul" keeps ["lip"] and edits to ["oil"]. */
export interface Correction {
  keptWords: string[];
  /** Empty when the typo was a word of its own, as in "lip9oil". */
  editedWords: string[];
}

/** Whether a word must equal a search term or only start one. */
export type MatchType = "term" | "prefix";

/** Initials are indexed as terms, because the prefix "s:*" would read a large part of the index. */
function toPrefixOperand(word: string): string {
  return word.length === 1 ? word : `${word}:*`;
}

/** Requires all of `words`, e.g. "lip:* & oil:*". */
export function buildTsquery(words: string[], matchType: MatchType): string {
  return words.map((word) => (matchType === "prefix" ? toPrefixOperand(word) : word)).join(" & ");
}

/**
 * Requires any of `corrections`, e.g. "lip:* & (oil | oud)". Factoring out the kept words lets the
 * index intersect them once, not once per correction.
 */
export function buildCorrectionTsquery(corrections: Correction[], matchType: MatchType): string {
  const groups = groupBy(corrections, ({ keptWords }) => buildTsquery(keptWords, "prefix"));
  const clauses = Object.entries(groups).map(([keptClause, group]) => {
    if (group.some(({ editedWords }) => editedWords.length === 0)) return keptClause;
    const editedClause = group
      .map(({ editedWords }) => buildTsquery(editedWords, matchType))
      .join(" | ");
    return keptClause ? `${keptClause} & (${editedClause})` : editedClause;
  });
  return clauses.join(" | ");
}
