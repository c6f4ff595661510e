import clauseOpeners from "./data/clause-openers.json" with { type: "json" };
import words from "./data/words.json" with { type: "json" };
import type { Remark } from "./remarks.js";
import { ELLIPSIS, formatExcerpt } from "./text/excerpts.js";
import { getSeparator, getSpanText, getSpanTokens, type Passage } from "./text/passages.js";
import { buildPhraseList, findPhrases } from "./text/phrases.js";
import { expandToSentence, isSentenceStart, type Span } from "./text/tokens.js";
import { MAX_QUOTE_LENGTH } from "./types.js";

const PREFERRED_QUOTE_LENGTH = 160;
const MAX_SENTENCE_TOKEN_COUNT = 50;
/** Leaves room for the product and the opinion when a long sentence has to be cut. */
const MAX_INTRODUCTION_LENGTH = 120;
const MAX_CLAUSE_INTRODUCTION_TOKEN_COUNT = 12;
/** Words that start a clause in speech. They stand in for punctuation in automatic captions. */
const CLAUSE_OPENERS = buildPhraseList(clauseOpeners);
const DANGLING_WORDS = new Set([...words.connectors, ...words.danglingWords]);
/** The punctuation that closes a sentence, e.g. "!", ".”" or "%)". */
const CLOSING_PUNCTUATION_PATTERN = /^[.!?…%+)"”’]{0,4}/;

function getClosingPunctuation(passage: Passage, end: number): string {
  return CLOSING_PUNCTUATION_PATTERN.exec(getSeparator(passage, end))?.[0] ?? "";
}

function listClauseStarts(passage: Passage, span: Span): number[] {
  return findPhrases(getSpanTokens(passage, span), CLAUSE_OPENERS).map(
    ({ start }) => span.start + start,
  );
}

function findQuoteStart(remark: Remark, sentence: Span): number {
  const { passage, context, start } = remark;
  const fitsQuote =
    getSpanText(passage, sentence).length < MAX_QUOTE_LENGTH ||
    getSpanText(passage, { start: sentence.start, end: start + 1 }).length <=
      MAX_INTRODUCTION_LENGTH;
  if (fitsQuote && isSentenceStart(passage.tokens, sentence.start)) return sentence.start;
  const earliestStart = Math.max(context.start, start - MAX_CLAUSE_INTRODUCTION_TOKEN_COUNT);
  return listClauseStarts(passage, { start: earliestStart, end: start }).at(-1) ?? start;
}

/** Adds the next sentence, which usually holds the opinion, and more while the quote is short. */
function appendSentences({ passage, context }: Remark, quote: Span): number {
  let { end } = quote;
  for (let index = end + 1; index <= context.end; index += 1) {
    if (!isSentenceStart(passage.tokens, index)) continue;
    const isOpinion = end === quote.end && passage.source === "captions";
    const maxLength = isOpinion ? MAX_QUOTE_LENGTH : PREFERRED_QUOTE_LENGTH;
    if (getSpanText(passage, { start: quote.start, end: index }).length >= maxLength) break;
    end = index;
  }
  return end;
}

/** Ends unpunctuated speech before the last clause that would not fit. */
function findClauseEnd({ passage, context, end: productEnd }: Remark, start: number): number {
  let end = context.end;
  while (end > productEnd && getSpanText(passage, { start, end }).length > PREFERRED_QUOTE_LENGTH) {
    end -= 1;
  }
  const opinion = { start: productEnd, end };
  const lastClauseStart = listClauseStarts(passage, opinion).at(-1);
  const isOnlyClause = lastClauseStart === productEnd && end < context.end;
  if (lastClauseStart !== undefined && !isOnlyClause) return lastClauseStart;
  return (
    productEnd +
    getSpanTokens(passage, opinion).findLastIndex((token) => !DANGLING_WORDS.has(token.folded)) +
    1
  );
}

/** Returns the creator's sentence about a product, with the opinion that follows it. */
export function buildQuote(remark: Remark): string {
  const { passage } = remark;
  const sentence = expandToSentence(passage.tokens, remark, MAX_SENTENCE_TOKEN_COUNT);
  const start = findQuoteStart(remark, sentence);
  const firstSentence = { start, end: sentence.end };
  const isRunOnSpeech =
    passage.source === "captions" && getClosingPunctuation(passage, sentence.end) === "";
  const maxLength = isRunOnSpeech ? PREFERRED_QUOTE_LENGTH : MAX_QUOTE_LENGTH;
  const fitsQuote =
    isSentenceStart(passage.tokens, sentence.end) &&
    getSpanText(passage, firstSentence).length < maxLength;

  const end = fitsQuote ? appendSentences(remark, firstSentence) : findClauseEnd(remark, start);
  const ending = fitsQuote ? getClosingPunctuation(passage, end) : ELLIPSIS;
  return formatExcerpt(getSpanText(passage, { start, end }) + ending, MAX_QUOTE_LENGTH);
}
