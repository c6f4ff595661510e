import { foldText } from "../text.js";
import type { CatalogIndex } from "./catalog-index.js";
import {
  MAX_QUOTE_LENGTH,
  type ExtractedMention,
  type ExtractionResult,
  type VideoText,
} from "./types.js";

/** Finds the products whose brand and full name appear in one caption cue or line. */
export function extractMentions(index: CatalogIndex, video: VideoText): ExtractionResult {
  const lines = [
    ...video.captions.map(({ startSec, text }) => ({ timestampSec: Math.floor(startSec), text })),
    ...[video.title, ...video.description.split("\n")].map((text) => ({
      timestampSec: null,
      text,
    })),
  ].map((line) => ({ ...line, foldedText: foldText(line.text) }));
  const mentions: ExtractedMention[] = [];
  for (const [fullName, productId] of index.productIdsByFullName) {
    const line = lines.find(({ foldedText }) => foldedText.includes(fullName));
    if (!line || mentions.some((mention) => mention.productId === productId)) continue;
    mentions.push({
      productId,
      confidence: 1,
      timestampSec: line.timestampSec,
      quote: line.text.slice(0, MAX_QUOTE_LENGTH),
      sponsorship: video.hasPaidPromotion
        ? { reason: "paid_promotion", source: "platform", evidence: null }
        : null,
    });
  }
  return { mentions, isSponsoredVideo: video.hasPaidPromotion };
}
