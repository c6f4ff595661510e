import { foldText, spellConjunctions } from "../text.js";

/** Bounds the cost of a search. Further words would rarely narrow its result. */
const MAX_QUERY_WORD_COUNT = 8;

/** A run of up to 40 letters or digits, e.g. "spf" and "50" in "spf50+". */
const WORD_PATTERN = /[a-z]{1,40}|\d{1,40}/g;

/** Punctuation that does not end a word, e.g. in "l'oreal", "wrenna’s" and "e.l.f.". */
const INNER_PUNCTUATION_PATTERN = /['‘’`´.·]/g;

/** Any punctuation or symbol, e.g. "-" in "anti-aging". */
const PUNCTUATION_PATTERN = /[^a-z\d\s]/g;

/** Spaces, punctuation and symbols between words, e.g. " & " in "fenn & tarrow". */
const SEPARATOR_PATTERN = /[^a-z\d]+/;

/** Folds `text` to letters, digits and single spaces: "L’Oréal SPF50+" gives "loreal spf50". */
export function normalizeText(text: string): string {
  const chunks = foldText(text).replace(INNER_PUNCTUATION_PATTERN, "").split(SEPARATOR_PATTERN);
  return chunks.join(" ").trim();
}

/** Splits `foldedText` into words of ASCII letters or digits, which are safe inside a tsquery. */
function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function listQueryWords(normalizedText: string): string[] {
  return [...new Set(splitWords(normalizedText))].slice(0, MAX_QUERY_WORD_COUNT);
}

/**
 * Returns the terms under which `text` is found. People omit punctuation or type a space for it,
 * so "Anti-Aging" gives "anti", "aging" and "antiaging".
 */
export function listTerms(text: string): string[] {
  const foldedText = foldText(text);
  return [
    ...splitWords(normalizeText(text)),
    ...splitWords(spellConjunctions(foldedText)),
    ...splitWords(foldedText.replace(PUNCTUATION_PATTERN, "")),
  ];
}

/** `listTerms` for a brand or creator, whose name is also typed as one word: "larocheposay". */
export function listNameTerms(name: string): string[] {
  return [...listTerms(name), ...splitWords(normalizeText(name).replaceAll(" ", ""))];
}
