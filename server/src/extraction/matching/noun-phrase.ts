import words from "../data/words.json" with { type: "json" };
import { followsConjunction, getSpanTokens } from "../text/passages.js";
import {
  getClauseBefore,
  isClauseStart,
  isFunctionWord,
  isNumber,
  type Token,
} from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Alignment } from "./align-names.js";
import { hasBrandTokens } from "./anchors.js";
import { isBrandSuffix } from "./brand-index.js";
import { isAccessory, isTypeWord, isVariantWord } from "./product-types.js";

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
  return clause.slice(
    clause.findLastIndex((token) => !isContentWord(token) || isNumber(token)) + 1,
  );
}

function getLeadingWords({ anchor, start }: Alignment): Token[] {
  const brandDistance =
    hasBrandTokens(anchor) && start >= anchor.end ? start - anchor.end : Infinity;
  const maxTokenCount = Math.min(MAX_EXTENSION_TOKEN_COUNT, brandDistance);
  return getContentWordsBefore(anchor.passage.tokens, start, maxTokenCount).filter(
    (token) => !isBrandSuffix(token),
  );
}

/** Whether a word continues a type, as "brush" does, and unlike the verb "highlights". */
function extendsType(token: Token): boolean {
  return (
    isAccessory(token) ||
    ((isTypeWord(token) || isVariantWord(token)) && !TYPE_LIKE_VERBS.has(token.folded))
  );
}

/** A name ends with its last type word. What follows is a shade: "Lip Oil Cherry". */
function getTrailingWords({ anchor, end }: Alignment): Token[] {
  const { tokens } = anchor.passage;
  const limit = Math.min(
    end + MAX_EXTENSION_TOKEN_COUNT,
    end <= anchor.start ? anchor.start : anchor.window.end,
  );
  const trailing: Token[] = [];
  for (const token of tokens.slice(end, limit)) {
    const index = end + trailing.length;
    if (
      !isContentWord(token) ||
      isClauseStart(tokens, index) ||
      followsConjunction(anchor.passage, index)
    )
      break;
    const previous = tokens[index - 1];
    if (previous && isTypeWord(previous) && !extendsType(token)) break;
    trailing.push(token);
  }
  return trailing;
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
    leading: getLeadingWords(alignment),
    trailing: getTrailingWords(alignment),
    inner,
  };
}
