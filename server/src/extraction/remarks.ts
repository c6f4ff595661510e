import { appendToGroup } from "./collections.js";
import { isVisible, type ProductMatch } from "./matching/find-products.js";
import { getSeparator, type Passage } from "./text/passages.js";
import { isSentenceStart, type Span } from "./text/tokens.js";

/** A product match with the surrounding words that are about that product and no other. */
export interface Remark extends ProductMatch {
  context: Span;
}

const MAX_TOKENS_BEFORE = 30;
const MAX_TOKENS_AFTER = 50;

function findContextStart(
  { passage, start }: ProductMatch,
  previous: ProductMatch | undefined,
): number {
  const limit = Math.max(start - MAX_TOKENS_BEFORE, previous?.end ?? 0);
  let index = start;
  while (index > limit && !isSentenceStart(passage.tokens, index)) index -= 1;
  return index;
}

/** The context ends at a pause, or with the last full sentence before the next product. */
function findContextEnd({ passage, end }: ProductMatch, next: ProductMatch | undefined): number {
  const limit = Math.min(end + MAX_TOKENS_AFTER, next?.start ?? passage.tokens.length);
  let sentenceEnd: number | undefined;
  for (let index = end; index <= limit; index += 1) {
    if (!isSentenceStart(passage.tokens, index)) continue;
    sentenceEnd = index;
    if (getSeparator(passage, index).includes("\n")) break;
  }
  return sentenceEnd ?? Math.max(limit, end);
}

function delimitPassageRemarks(matches: ProductMatch[]): Remark[] {
  return matches.map((match, index) => {
    const isOtherProduct = (other: ProductMatch): boolean =>
      isVisible(other) && other.product !== match.product && other.start !== match.start;
    const previous = matches
      .slice(Math.max(index - MAX_TOKENS_BEFORE, 0), index)
      .findLast(isOtherProduct);
    const next = matches.slice(index + 1, index + MAX_TOKENS_AFTER).find(isOtherProduct);
    return {
      ...match,
      context: { start: findContextStart(match, previous), end: findContextEnd(match, next) },
    };
  });
}

export function delimitRemarks(matches: ProductMatch[]): Remark[] {
  const matchesByPassage = new Map<Passage, ProductMatch[]>();
  for (const match of matches) appendToGroup(matchesByPassage, match.passage, match);
  return [...matchesByPassage.values()].flatMap(delimitPassageRemarks);
}
