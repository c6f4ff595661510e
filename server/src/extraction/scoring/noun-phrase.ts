import { takeRightWhile, takeWhile } from "es-toolkit";
import words from "../data/words.json" with { type: "json" };
import type { Alignment } from "../matching/align-names.js";
import { hasBrandTokens } from "../matching/anchors.js";
import { isBrandSuffix } from "../matching/brand-index.js";
import { isAccessory, isTypeWord, isVariantWord } from "../matching/product-types.js";
import { followsConjunction, getSpanTokens, type Passage } from "../text/passages.js";
import {
  getClauseBefore,
  hasWord,
  isClauseStart,
  isFunctionWord,
  isNumber,
  type Token,
} from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";

/** The words with which the creator names a product, of which an alignment may explain only some. */
export interface NounPhrase {
  aligned: Token[];
  /** Between the brand and the aligned words. */
  gap: Token[];
  /** The content words directly before the aligned words, and directly after them. */
  leading: Token[];
  trailing: Token[];
  /** The content words among the aligned words that the product's name lacks. */
  inner: Token[];
}

const MAX_EXTENSION_TOKEN_COUNT = 5;
const TYPE_LIKE_VERBS = new Set(words.typeLikeVerbs);
const WRITTEN_NAME_WORDS = new Set(words.writtenNameWords);
const SHADE_WORDS = createWordSet(words.shades);
const PHRASE_TERMINATORS = createWordSet(words.phraseTerminators);

export function isContentWord(token: Token): boolean {
  return token.type === "word" && !isFunctionWord(token) && !PHRASE_TERMINATORS.has(token.word);
}

/** Returns the run of content words that ends before the token at `index`. */
export function getContentWordsBefore(
  tokens: Token[],
  index: number,
  maxTokenCount: number,
): Token[] {
  const clause = getClauseBefore(tokens, index, maxTokenCount);
  return takeRightWhile(clause, (token) => isContentWord(token) && !isNumber(token));
}

/** In a written name, "love" and "more" are words like any other: "Pomlo Love Light Blush". */
function isNameWord(token: Token, { source }: Passage): boolean {
  return isContentWord(token) || (source !== "captions" && WRITTEN_NAME_WORDS.has(token.folded));
}

function getLeadingWords({ anchor, start }: Alignment): Token[] {
  const { passage } = anchor;
  if (!hasBrandTokens(anchor) || start < anchor.end) {
    return getContentWordsBefore(passage.tokens, start, MAX_EXTENSION_TOKEN_COUNT);
  }
  const maxTokenCount = Math.min(MAX_EXTENSION_TOKEN_COUNT, start - anchor.end);
  const clause = getClauseBefore(passage.tokens, start, maxTokenCount);
  return takeRightWhile(clause, (token) => isNameWord(token, passage) && !isNumber(token));
}

/** Whether a word continues a type, as "brush" does, and unlike the verb "highlights". */
function extendsType(token: Token): boolean {
  return (
    isAccessory(token) ||
    ((isTypeWord(token) || isVariantWord(token)) && !TYPE_LIKE_VERBS.has(token.folded))
  );
}

/** A name ends with its last type word. What follows is a shade: "Lip Oil Cherry". */
function getFollowingWords({ anchor, end }: Alignment): Token[] {
  const { tokens } = anchor.passage;
  const limit = Math.min(
    end + MAX_EXTENSION_TOKEN_COUNT,
    end <= anchor.start ? anchor.start : anchor.window.end,
  );
  const following = takeWhile(tokens.slice(end, limit), (token, offset) => {
    const index = end + offset;
    const previous = tokens[index - 1];
    if (!previous || isClauseStart(tokens, index)) return false;
    if (isTypeWord(previous)) {
      return extendsType(token) && !followsConjunction(anchor.passage, index);
    }
    return isNameWord(token, anchor.passage);
  });
  return following.filter(isContentWord);
}

/** Without a type word, the following words may be the rest of a spoken sentence, or a shade. */
function getTrailingWords(alignment: Alignment): Token[] {
  const following = getFollowingWords(alignment);
  if (following.some((token) => isTypeWord(token) || isVariantWord(token))) return following;
  const isShade = alignment.product.category === "makeup" && hasWord(following, SHADE_WORDS);
  return isShade || alignment.anchor.passage.source === "captions" ? [] : following;
}

export function findNounPhrase(alignment: Alignment): NounPhrase {
  const { anchor, start, end, tokenIndexes } = alignment;
  const { tokens } = anchor.passage;
  const gap =
    end <= anchor.start ? tokens.slice(end, anchor.start) : tokens.slice(anchor.end, start);
  const aligned = getSpanTokens(anchor.passage, alignment);
  const inner = aligned.filter((token, offset) => {
    const index = start + offset;
    const isBrand = index >= anchor.start && index < anchor.end;
    return !isBrand && !tokenIndexes.includes(index) && isContentWord(token);
  });
  return {
    aligned,
    gap: gap.filter((token) => !isBrandSuffix(token)),
    leading: getLeadingWords(alignment).filter((token) => !isBrandSuffix(token)),
    trailing: getTrailingWords(alignment),
    inner,
  };
}
