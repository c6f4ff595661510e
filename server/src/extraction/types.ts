import type { Category } from "../categories.js";

/** Mentions below this confidence are stored for review, and never served or counted. */
export const MIN_VISIBLE_CONFIDENCE = 0.7;
export const MAX_QUOTE_LENGTH = 280;

export const SPONSORSHIP_REASONS = [
  /** The creator declared paid promotion to the video platform. */
  "paid_promotion",
  /** A disclosure or a footnote marker says that the product's brand paid. */
  "paid_by_brand",
  /** A disclosure or a footnote marker says that the product was gifted or a PR sample. */
  "gifted_by_brand",
  /** A disclosure names no sponsor, so it covers the whole video. */
  "video_disclosure",
] as const;

export const SPONSORSHIP_SOURCES = ["platform", "title", "description", "captions"] as const;

export interface Sponsorship {
  reason: (typeof SPONSORSHIP_REASONS)[number];
  source: (typeof SPONSORSHIP_SOURCES)[number];
  /** A short excerpt of the disclosure, e.g. "gifted by Pomlo". Null when `source` is "platform". */
  evidence: string | null;
}

/** Covers every mention in a video that declares paid promotion to the platform. */
export const PAID_PROMOTION: Sponsorship = {
  reason: "paid_promotion",
  source: "platform",
  evidence: null,
};

export interface CatalogProduct {
  id: string;
  brand: string;
  name: string;
  category: Category;
}

export interface BrandAlias {
  brand: string;
  alias: string;
}

export interface CaptionCue {
  startSec: number;
  text: string;
}

export interface VideoText {
  title: string;
  description: string;
  captions: CaptionCue[];
  hasPaidPromotion: boolean;
}

export interface ExtractedMention {
  productId: string;
  confidence: number;
  /** Whole seconds. Null when only untimed text names the product. */
  timestampSec: number | null;
  quote: string;
  sponsorship: Sponsorship | null;
}

export interface ExtractionResult {
  /** One entry per product, including those below `MIN_VISIBLE_CONFIDENCE`. */
  mentions: ExtractedMention[];
  isSponsoredVideo: boolean;
}
