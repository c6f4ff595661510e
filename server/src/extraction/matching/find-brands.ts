import { distance } from "fastest-levenshtein";
import brandWords from "../data/brand-words.json" with { type: "json" };
import { isFunctionWord, type Span, type Token } from "../text/tokens.js";
import {
  getFirstLetters,
  getKeyPart,
  getKeyText,
  getKeyPhoneticCode,
  type BrandIndex,
  type BrandKey,
} from "./brand-index.js";
import { isGenericWord } from "./word-weights.js";

export interface BrandMatch extends Span {
  brands: string[];
  type: "exact" | "commonWord" | "misspelt";
}

const MIN_MISSPELT_LENGTH = 4;
const MAX_MISSPELT_TOKEN_COUNT = 3;
const MAX_LENGTH_DIFFERENCE = 2;
const LETTERS_PER_TYPO = 6;
const LETTERS_PER_PHONETIC_EDIT = 1.5;
const MIN_PHONETIC_CODE_LENGTH = 3;
/** A key this long identifies its brand at the start of any handle or hashtag. */
const MIN_UNIQUE_PREFIX_LENGTH = 6;
/** What may follow a short brand in a handle, e.g. "cosmeticsuk" in "@maccosmeticsuk". */
const HANDLE_SUFFIX_PATTERN = new RegExp(
  `^(?:${brandWords.suffixes.join("|")}){0,2}(?:${brandWords.handleSuffixes.join("|")})?$`,
);

/** Finds the brand that starts a handle or hashtag, e.g. "pomlobeautyuk". */
export function findTagKey(index: BrandIndex, tag: string): BrandKey | undefined {
  for (let length = tag.length; length > 0; length -= 1) {
    const key = index.keys.get(tag.slice(0, length));
    if (!key) continue;
    const isUniquePrefix = length >= MIN_UNIQUE_PREFIX_LENGTH && !key.isCommonWord;
    if (isUniquePrefix || HANDLE_SUFFIX_PATTERN.test(tag.slice(length))) return key;
  }
  return undefined;
}

function matchTag(index: BrandIndex, token: Token, start: number): BrandMatch | undefined {
  const key = findTagKey(index, token.folded);
  if (!key) return undefined;
  const type = key.isCommonWord && token.type === "hashtag" ? "commonWord" : "exact";
  return { start, end: start + 1, brands: key.brands, type };
}

/** Finds the longest key that starts at the token index `start`. */
export function matchBrandKey(
  index: BrandIndex,
  tokens: Token[],
  start: number,
): BrandMatch | undefined {
  let match: BrandMatch | undefined;
  let text = "";
  for (let end = start + 1; ; end += 1) {
    const token = tokens[end - 1];
    if (!token || (text !== "" && token.boundary === "sentence")) return match;
    const part = getKeyPart(token);
    text += part;
    if (text === "") return undefined;
    const mayBePossessive = part.endsWith("s");
    const key =
      index.keys.get(text) ?? (mayBePossessive ? index.keys.get(text.slice(0, -1)) : undefined);
    if (key && part !== "") {
      match = { start, end, brands: key.brands, type: key.isCommonWord ? "commonWord" : "exact" };
    }
    if (!index.prefixes.has(text)) return match;
  }
}

function findNearKey(
  keys: BrandKey[] | undefined,
  text: string,
  lettersPerEdit: number,
): BrandKey | undefined {
  return keys?.find((key) => {
    const maxEditCount = Math.max(key.text.length, text.length) / lettersPerEdit;
    if (key.isCommonWord || Math.abs(key.text.length - text.length) > MAX_LENGTH_DIFFERENCE) {
      return false;
    }
    return distance(key.text, text) <= maxEditCount;
  });
}

function findMisspeltKey(index: BrandIndex, tokens: Token[]): BrandKey | undefined {
  const text = getKeyText(tokens);
  if (text.length < MIN_MISSPELT_LENGTH || tokens.every(isGenericWord)) return undefined;
  const mistypedKey = findNearKey(
    index.keysByFirstLetters.get(getFirstLetters(text)),
    text,
    LETTERS_PER_TYPO,
  );
  if (mistypedKey) return mistypedKey;
  const code = getKeyPhoneticCode(tokens);
  if (code.length < MIN_PHONETIC_CODE_LENGTH) return undefined;
  return findNearKey(index.keysByPhoneticCode.get(code), text, LETTERS_PER_PHONETIC_EDIT);
}

function mayStartBrand({ prefixes }: BrandIndex, words: Token[]): boolean {
  return prefixes.has(getKeyText(words)) || prefixes.has(getKeyPhoneticCode(words));
}

function matchMisspeltBrand(
  index: BrandIndex,
  tokens: Token[],
  start: number,
): BrandMatch | undefined {
  let match: BrandMatch | undefined;
  const words: Token[] = [];
  for (const token of tokens.slice(start, start + MAX_MISSPELT_TOKEN_COUNT)) {
    if (isFunctionWord(token) || (words.length > 0 && token.boundary !== "word")) break;
    words.push(token);
    const key = findMisspeltKey(index, words);
    if (key) match = { start, end: start + words.length, brands: key.brands, type: "misspelt" };
    if (!mayStartBrand(index, words)) break;
  }
  return match;
}

function matchWords(index: BrandIndex, tokens: Token[], start: number): BrandMatch | undefined {
  return matchBrandKey(index, tokens, start) ?? matchMisspeltBrand(index, tokens, start);
}

/** Finds every brand name, alias, handle and near miss, in order of position. */
export function findBrands(index: BrandIndex, tokens: Token[]): BrandMatch[] {
  const matches: BrandMatch[] = [];
  tokens.forEach((token, start) => {
    const previous = matches.at(-1);
    if (previous && previous.type !== "misspelt" && start < previous.end) return;
    const match =
      token.type === "word" ? matchWords(index, tokens, start) : matchTag(index, token, start);
    if (match) matches.push(match);
  });
  return matches;
}
