import { doubleMetaphone } from "double-metaphone";
import { LRUCache } from "lru-cache";
import { foldText } from "../../text.js";
import spellings from "../data/spellings.json" with { type: "json" };

export interface WordForms {
  /** Lower-case letters and digits only: "L’Oréal" becomes "loreal". */
  folded: string;
  /** Singular, in its canonical spelling: "Moisturisers" becomes "moisturizer". */
  word: string;
  /** Without a derivational suffix: "bronzer" and "bronzing" become "bronz". */
  stem: string;
  /** The consonant sounds: "hoola" and "hula" become "HL". The codes of words can be joined. */
  phoneticCode: string;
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
  // "A" encodes a leading vowel, which would make joined codes depend on where words are split.
  const phoneticCode = doubleMetaphone(folded)[0].replace("A", "");
  return { folded, word, stem: word.replace(DERIVATIONAL_SUFFIX_PATTERN, ""), phoneticCode };
}

const cache = new LRUCache<string, WordForms>({ max: 50_000, memoMethod: computeWordForms });

export function getWordForms(text: string): WordForms {
  // On a hit, `peek` is several times faster than `memo`.
  return cache.peek(text) ?? cache.memo(text);
}

/** Builds a set that is queried with a token's `word`. */
export function createWordSet(words: string[]): Set<string> {
  return new Set(words.map((text) => getWordForms(text).word));
}
