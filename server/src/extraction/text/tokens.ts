import words from "../data/words.json" with { type: "json" };
import { getWordForms, type WordForms } from "./word-forms.js";

export interface Token extends WordForms {
  /** Character offsets in the tokenized text. */
  startOffset: number;
  endOffset: number;
  /** The strongest break between the previous token and this one. */
  boundary: "word" | "clause" | "sentence";
  type: "word" | "handle" | "hashtag";
}

/** The token indexes from `start` up to, but excluding, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A handle, decimal, hashtag or word, e.g. "@pomlo.uk", "0.1", "#ad" or "Wrenna’s". */
const TOKEN_PATTERN =
  /(?<!\w)@[\p{L}\d_.-]{0,60}[\p{L}\d]|\d{1,4}\.\d{1,3}|#[\p{L}\d][\p{L}\d_]{0,60}|[\p{L}\d][\p{L}\p{M}\d]{0,60}(?:['’]\p{L}{1,30}){0,2}/gu;
/** E.g. ". ", "!” " or a line break. */
const SENTENCE_BREAK_PATTERN = /[.!?…]["”’)]?\s|\n/;
/** E.g. ", ", " - ", "(" or an emoji, but not the hyphen in "leave-in" or a trademark sign. */
const CLAUSE_BREAK_PATTERN = /[^\s\-&+/'’"“”.!%°®™©_]|\s[-/]|-\s|--/;

const ABBREVIATIONS = new Set(words.abbreviations);
const CONNECTORS = new Set(words.connectors);
const FUNCTION_WORDS = new Set([...words.connectors, ...words.functionWords]);

function getBoundary(separator: string, previous: Token | undefined): Token["boundary"] {
  if (!previous) return "sentence";
  if (separator === " ") return "word";
  const isInitial = previous.folded.length === 1 && !isNumber(previous);
  if (separator === ". " && (isInitial || ABBREVIATIONS.has(previous.folded))) return "word";
  if (SENTENCE_BREAK_PATTERN.test(separator)) return "sentence";
  return CLAUSE_BREAK_PATTERN.test(separator) ? "clause" : "word";
}

function getTokenType(text: string): Token["type"] {
  if (text.startsWith("@")) return "handle";
  return text.startsWith("#") ? "hashtag" : "word";
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: tokenText, index } of text.matchAll(TOKEN_PATTERN)) {
    const previous = tokens.at(-1);
    const { folded, word, stem, phoneticCode } = getWordForms(tokenText);
    tokens.push({
      folded,
      word,
      stem,
      phoneticCode,
      startOffset: index,
      endOffset: index + tokenText.length,
      boundary: getBoundary(text.slice(previous?.endOffset, index), previous),
      type: getTokenType(tokenText),
    });
  }
  return tokens;
}

/** Whether the token is a word that creators add to or drop from names freely, such as "the". */
export function isConnector(token: Token): boolean {
  return CONNECTORS.has(token.folded);
}

export function isFunctionWord(token: Token): boolean {
  return FUNCTION_WORDS.has(token.folded);
}

export function isNumber(token: Token): boolean {
  return !Number.isNaN(Number(token.word));
}

/** Whether punctuation, or either end of the text, comes before the token at `index`. */
export function isClauseStart(tokens: Token[], index: number): boolean {
  return tokens[index]?.boundary !== "word";
}

export function isSentenceStart(tokens: Token[], index: number): boolean {
  return (tokens[index]?.boundary ?? "sentence") === "sentence";
}

/** Widens `span` to its sentence, by at most `maxTokenCount` tokens on each side. */
export function expandToSentence(tokens: Token[], span: Span, maxTokenCount: number): Span {
  let { start, end } = span;
  while (span.start - start < maxTokenCount && !isSentenceStart(tokens, start)) start -= 1;
  while (end - span.end < maxTokenCount && !isSentenceStart(tokens, end)) end += 1;
  return { start, end };
}

/** Returns up to `maxTokenCount` tokens that precede `index` in its clause. */
export function getClauseBefore(tokens: Token[], index: number, maxTokenCount: number): Token[] {
  let start = index;
  while (start > Math.max(index - maxTokenCount, 0) && !isClauseStart(tokens, start)) start -= 1;
  return tokens.slice(start, index);
}

export function hasWord(tokens: Token[], wordSet: Set<string>): boolean {
  return tokens.some((token) => wordSet.has(token.word));
}
