import { doubleMetaphone } from "double-metaphone";
import { foldText } from "../../text.js";
import spellings from "../data/spellings.json" with { type: "json" };
import { memoizeByWord } from "./memoize.js";

export interface WordForms {
  /** Lower-case letters and digits only: "L’Oréal" becomes "loreal". */
  folded: string;
  /** Singular, in its canonical spelling: "Moisturisers" becomes "moisturizer". */
  word: string;
  /** Without a derivational suffix: "bronzer" and "bronzing" become "bronz". */
  stem: string;
}

const CANONICAL_SPELLINGS = new Map(Object.entries(spellings));
const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9]/g;
/** The ending of "lashes" or "drops", but not of "gloss", "citrus" or "iris". */
const PLURAL_SUFFIX_PATTERN = /(?<=sh|ch|ss|x)es$|(?<=..[^siu])s$/;
/** A suffix that follows at least four letters, e.g. in "hydrating", "hydration" or "peachy". */
const DERIVATIONAL_SUFFIX_PATTERN = /(?<=[a-z]{4})(?:ing|ion|er|ed|e|y)$/;

function computeWordForms(text: string): WordForms {
  const folded = foldText(text).replace(NON_ALPHANUMERIC_PATTERN, "");
  const singular = folded.replace(PLURAL_SUFFIX_PATTERN, "");
  const word = CANONICAL_SPELLINGS.get(singular) ?? singular;
  return { folded, word, stem: word.replace(DERIVATIONAL_SUFFIX_PATTERN, "") };
}

export const getWordForms = memoizeByWord(computeWordForms);

/** Encodes a word's consonant sounds. Codes can be joined, since a leading vowel ("A") is dropped. */
export const getPhoneticCode = memoizeByWord((word) => doubleMetaphone(word)[0].replace("A", ""));

/** Builds a set that is queried with a token's `word`. */
export function createWordSet(words: string[]): Set<string> {
  return new Set(words.map((text) => getWordForms(text).word));
}
