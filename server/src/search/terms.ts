import { foldText } from "../text.js";

/** A run of up to 40 letters or digits, e.g. "spf" and "50" in "spf50+". */
const WORD_PATTERN = /[a-z]{1,40}|\d{1,40}/g;

/** Punctuation that does not end a word, e.g. in "l'oreal", "wrenna’s" and "e.l.f.". */
const INNER_PUNCTUATION_PATTERN = /['‘’`´.·]/g;

/** Any punctuation or symbol, e.g. "-" in "anti-aging". */
const PUNCTUATION_PATTERN = /[^a-z\d\s]/g;

/** A symbol that is read as "and", e.g. in "fenn & tarrow" and "lip + cheek". */
const CONJUNCTION_PATTERN = /&| \+ /g;

function matchWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Splits `text` into words of ASCII letters or digits, which are safe inside a tsquery. */
export function splitWords(text: string): string[] {
  return matchWords(foldText(text).replace(INNER_PUNCTUATION_PATTERN, ""));
}

/**
 * Returns the terms under which `text` is found. People omit punctuation or type a space for it,
 * so "Anti-Aging" gives "anti", "aging" and "antiaging".
 */
export function listTerms(text: string): string[] {
  const foldedText = foldText(text);
  return [
    ...splitWords(foldedText),
    ...matchWords(foldedText.replace(CONJUNCTION_PATTERN, " and ")),
    ...matchWords(foldedText.replace(PUNCTUATION_PATTERN, "")),
  ];
}

/** `listTerms` for a brand or creator, whose name is also typed as one word: "larocheposay". */
export function listNameTerms(name: string): string[] {
  return [...listTerms(name), ...matchWords(splitWords(name).join(""))];
}
