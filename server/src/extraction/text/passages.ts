import { tokenizeText, type Span, type Token } from "./tokens.js";

/** The title, one description line, or the whole transcript. */
export interface Passage {
  source: "title" | "description" | "captions";
  /** The original text, with links and timestamps masked. */
  text: string;
  tokens: Token[];
  /** The time of each token. Empty for untimed text. */
  timestampsSec: number[];
  /** The description line that introduces this line's list, e.g. "Products I regret:". */
  heading: Passage | null;
  /** Whether the line advertises another video, whose products this video does not mention. */
  isOtherVideoTitle: boolean;
}

const CONJUNCTION_SIGNS = new Set(["&", "+", "/"]);

export function createPassage(
  source: Passage["source"],
  text: string,
  timestampSec: number | null = null,
): Passage {
  const tokens = tokenizeText(text);
  const timestampsSec = timestampSec === null ? [] : tokens.map(() => timestampSec);
  return { source, text, tokens, timestampsSec, heading: null, isOtherVideoTitle: false };
}

export function getSpanTokens({ tokens }: Passage, span: Span): Token[] {
  return tokens.slice(Math.max(span.start, 0), span.end);
}

/** Returns the text from the first character of `span` to its last. */
export function getSpanText({ text, tokens }: Passage, span: Span): string {
  return text.slice(tokens[span.start]?.startOffset, tokens[span.end - 1]?.endOffset);
}

/** Returns the punctuation and spaces before the token at `index`, or after the last token. */
export function getSeparator({ text, tokens }: Passage, index: number): string {
  return text.slice(tokens[index - 1]?.endOffset, tokens[index]?.startOffset);
}

/** Whether "and", "&", "+" or "/" comes before the token at `index`. */
export function followsConjunction(passage: Passage, index: number): boolean {
  return (
    passage.tokens[index - 1]?.folded === "and" ||
    CONJUNCTION_SIGNS.has(getSeparator(passage, index).trim())
  );
}
