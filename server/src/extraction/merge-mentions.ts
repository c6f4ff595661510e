import { appendToGroup } from "./collections.js";
import { isVisible } from "./matching/find-products.js";
import { buildQuote } from "./quotes.js";
import type { Remark } from "./remarks.js";
import type { Disclosure } from "./sponsorship/detect-disclosures.js";
import { findSponsorship } from "./sponsorship/find-sponsorship.js";
import type { ExtractedMention } from "./types.js";

/** Speech makes the best quote, because it carries an opinion. */
const QUOTE_SOURCE_RANKS = { captions: 0, description: 1, title: 2 };

function getTimestampSec({ passage, start }: Remark): number {
  return passage.timestampsSec[start] ?? Infinity;
}

function selectEarlierRemark(left: Remark, right: Remark): Remark {
  return getTimestampSec(right) < getTimestampSec(left) ? right : left;
}

function selectQuotedRemark(left: Remark, right: Remark): Remark {
  const rankDifference =
    QUOTE_SOURCE_RANKS[left.passage.source] - QUOTE_SOURCE_RANKS[right.passage.source];
  if (rankDifference === 0) return selectEarlierRemark(left, right);
  return rankDifference < 0 ? left : right;
}

/** Collapses the remarks on each product into one mention. Hidden remarks yield to visible ones. */
export function mergeMentions(remarks: Remark[], disclosures: Disclosure[]): ExtractedMention[] {
  const remarksByProductId = new Map<string, Remark[]>();
  for (const remark of remarks) appendToGroup(remarksByProductId, remark.product.id, remark);

  return [...remarksByProductId].map(([productId, group]) => {
    const duplicates = group.some(isVisible) ? group.filter(isVisible) : group;
    const timestampSec = getTimestampSec(duplicates.reduce(selectEarlierRemark));
    return {
      productId,
      confidence: duplicates.reduce((highest, { confidence }) => Math.max(highest, confidence), 0),
      timestampSec: Number.isFinite(timestampSec) ? timestampSec : null,
      quote: buildQuote(duplicates.reduce(selectQuotedRemark)),
      sponsorship: findSponsorship(disclosures, duplicates),
    };
  });
}
