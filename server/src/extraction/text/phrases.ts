import { appendToGroup } from "../collections.js";
import { isClauseStart, type Span, type Token } from "./tokens.js";
import { getWordForms } from "./word-forms.js";

interface Phrase<Value> {
  words: string[];
  value: Value;
}

/** Phrases by first word, longest first. */
export type PhraseIndex<Value> = Map<string, Phrase<Value>[]>;

interface PhraseMatch<Value> extends Span {
  value: Value;
}

/** Expands "sent me|us this?" into every word sequence: "|" separates choices, "?" is optional. */
function expandPattern(pattern: string): string[][] {
  let sequences: string[][] = [[]];
  for (const slot of pattern.split(" ")) {
    const choices = slot.split("|").map((choice) => getWordForms(choice).word);
    const extended = sequences.flatMap((words) => choices.map((choice) => [...words, choice]));
    sequences = slot.endsWith("?") ? [...extended, ...sequences] : extended;
  }
  return sequences;
}

export function buildPhraseIndex<Value>(
  groups: [value: Value, patterns: string[]][],
): PhraseIndex<Value> {
  const phrases = groups
    .flatMap(([value, patterns]) =>
      patterns.flatMap(expandPattern).map((words) => ({ words, value })),
    )
    .sort((left, right) => right.words.length - left.words.length);
  const phraseIndex: PhraseIndex<Value> = new Map();
  for (const phrase of phrases) appendToGroup(phraseIndex, phrase.words[0], phrase);
  return phraseIndex;
}

export function buildPhraseList(patterns: string[]): PhraseIndex<null> {
  return buildPhraseIndex([[null, patterns]]);
}

function isPhraseAt(tokens: Token[], start: number, words: string[]): boolean {
  return words.every((word, offset) => {
    const index = start + offset;
    return tokens[index]?.word === word && (offset === 0 || !isClauseStart(tokens, index));
  });
}

/** Finds the longest phrase at each position, without overlaps. No phrase spans punctuation. */
export function findPhrases<Value>(
  tokens: Token[],
  phraseIndex: PhraseIndex<Value>,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  tokens.forEach((token, start) => {
    if (start < (matches.at(-1)?.end ?? 0)) return;
    const phrase = phraseIndex
      .get(token.word)
      ?.find(({ words }) => isPhraseAt(tokens, start, words));
    if (phrase) matches.push({ start, end: start + phrase.words.length, value: phrase.value });
  });
  return matches;
}

export function hasPhrase(tokens: Token[], phraseIndex: PhraseIndex<unknown>): boolean {
  return findPhrases(tokens, phraseIndex).length > 0;
}
