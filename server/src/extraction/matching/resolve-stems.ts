import { distance } from "fastest-levenshtein";
import synonyms from "../data/synonyms.json" with { type: "json" };
import { isFunctionWord, type Token } from "../text/tokens.js";
import { getWordForms } from "../text/word-forms.js";
import { listTypoKeys, type BrandVocabulary } from "./brand-vocabulary.js";
import type { WordStatistics } from "./word-weights.js";

const DIGIT_PATTERN = /\d/;
const MAX_EDIT_COUNT = 2;
const MIN_CORRECTED_LENGTH = 4;
const MIN_TYPO_LENGTH = 5;
const MIN_DOUBLE_TYPO_LENGTH = 9;
/** A word that this many brands use is spelt correctly, whatever it resembles. */
const MIN_KNOWN_WORD_BRAND_COUNT = 15;
const MAX_COMPOUND_TOKEN_COUNT = 3;
const SYNONYM_STEMS = new Map(
  Object.entries(synonyms).map(([word, others]) => [
    word,
    others.map((other) => getWordForms(other).stem),
  ]),
);

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function isSimilar(word: string, other: string): boolean {
  const lengthDifference = Math.abs(word.length - other.length);
  return (
    word[0] === other[0] &&
    lengthDifference <= MAX_EDIT_COUNT &&
    distance(word, other) <= MAX_EDIT_COUNT
  );
}

function isTypo(word: string, spelling: string): boolean {
  if (Math.min(word.length, spelling.length) < MIN_TYPO_LENGTH) return false;
  if (distance(word, spelling) === 1 || word.length >= MIN_DOUBLE_TYPO_LENGTH) return true;
  // Two swapped letters ("rogue" for "rouge") count as two edits.
  return sortLetters(word) === sortLetters(spelling);
}

/** Returns the stems of the brand's words that `token` misspells, or sounds like. */
function correctSpelling(
  vocabulary: BrandVocabulary,
  statistics: WordStatistics,
  token: Token,
): string[] {
  const { word, stem } = token;
  const brandCount = statistics.brandCountsByStem.get(stem) ?? 0;
  const isKnownWord =
    isFunctionWord(token) ||
    vocabulary.productsByStem.has(stem) ||
    brandCount >= MIN_KNOWN_WORD_BRAND_COUNT;
  if (isKnownWord || word.length < MIN_CORRECTED_LENGTH || DIGIT_PATTERN.test(word)) return [];

  const misspellings = listTypoKeys(word)
    .flatMap((key) => vocabulary.spellingsByTypoKey.get(key) ?? [])
    .filter((spelling) => isSimilar(word, spelling) && isTypo(word, spelling));
  const homophones = (vocabulary.wordsByPhoneticCode.get(token.phoneticCode) ?? []).filter(
    (other) => isSimilar(word, other),
  );
  return [...misspellings, ...homophones].flatMap(
    (spelling) => vocabulary.stemsBySpelling.get(spelling) ?? [],
  );
}

/** Lists the stems that each token may stand for, through synonyms, compounds and typos. */
export function resolveStems(
  vocabulary: BrandVocabulary,
  statistics: WordStatistics,
  tokens: Token[],
): string[][] {
  const stemsByToken = tokens.map((token) => [
    token.stem,
    ...(vocabulary.stemsBySpelling.get(token.word) ??
      correctSpelling(vocabulary, statistics, token)),
    ...(SYNONYM_STEMS.get(token.word) ?? []),
  ]);
  tokens.forEach((token, start) => {
    let prefix = token.folded;
    for (let end = start + 2; end <= start + MAX_COMPOUND_TOKEN_COUNT; end += 1) {
      const next = tokens[end - 1];
      if (!next) break;
      const stem = vocabulary.stemsByWord.get(prefix + next.word);
      if (stem) stemsByToken.slice(start, end).forEach((stems) => stems.push(stem));
      prefix += next.folded;
    }
  });
  return stemsByToken;
}
