import type { CatalogIndex } from "./catalog-index.js";
import { findBrands } from "./matching/find-brands.js";
import { findProducts } from "./matching/find-products.js";
import { mergeMentions } from "./merge-mentions.js";
import { applyRejections } from "./rejections.js";
import { delimitRemarks } from "./remarks.js";
import { detectDisclosures } from "./sponsorship/detect-disclosures.js";
import { segmentText } from "./text/segment-text.js";
import { PAID_PROMOTION, type ExtractionResult, type VideoText } from "./types.js";

/** Finds the catalog products that a video mentions. docs/extraction.md describes each stage. */
export function extractMentions(index: CatalogIndex, video: VideoText): ExtractionResult {
  const passages = segmentText(video);
  const brandMatches = new Map(
    passages.map((passage) => [passage, findBrands(index.brandIndex, passage.tokens)]),
  );
  const productMatches = findProducts(index, brandMatches);
  const remarks = applyRejections(delimitRemarks(productMatches), passages);
  const disclosures = detectDisclosures(index.brandIndex, brandMatches, productMatches);
  const mentions = mergeMentions(remarks, disclosures);

  if (!video.hasPaidPromotion) return { mentions, isSponsoredVideo: disclosures.length > 0 };
  return {
    mentions: mentions.map((mention) => ({ ...mention, sponsorship: PAID_PROMOTION })),
    isSponsoredVideo: true,
  };
}
