import type { ProductPreview } from "../catalog/schemas.js";
import type { Sponsorship } from "../extraction/types.js";
import { formatPrice } from "../format-price.js";

const LOCALE = "en-US";
const DATE_FORMAT = new Intl.DateTimeFormat(LOCALE, { dateStyle: "medium", timeZone: "UTC" });
const COMPACT_NUMBER_FORMAT = new Intl.NumberFormat(LOCALE, { notation: "compact" });

const LABEL_BY_SPONSORSHIP_REASON: Record<Sponsorship["reason"], string> = {
  paid_promotion: "Paid promotion",
  paid_by_brand: "Paid for by the brand",
  gifted_by_brand: "Gifted by the brand",
  video_disclosure: "Marked as an ad",
};

const LABEL_BY_PRICE_STATUS = {
  current: null,
  outdated: "price may be outdated",
  sold_out: "Sold out",
};

function formatDate(date: Date): string {
  return DATE_FORMAT.format(date);
}

/** For example "1.2M" for 1,240,000, "39" for 39.4 and "2.5" for 2.46. */
function formatNumber(value: number): string {
  return COMPACT_NUMBER_FORMAT.format(value);
}

/** For example "4:12" for 252, and "1:02:03" for 3723. */
function formatTimestamp(timestampSec: number): string {
  const hours = Math.floor(timestampSec / 3600);
  const minutes = String(Math.floor(timestampSec / 60) % 60);
  const seconds = String(timestampSec % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

function describePriceStatus(priceStatus: ProductPreview["priceStatus"]): string | null {
  return priceStatus && LABEL_BY_PRICE_STATUS[priceStatus];
}

function describeSponsorship(sponsorship: Sponsorship): string {
  return LABEL_BY_SPONSORSHIP_REASON[sponsorship.reason];
}

function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

export const templateHelpers = {
  describePriceStatus,
  describeSponsorship,
  formatDate,
  formatNumber,
  formatPrice,
  formatTimestamp,
  pluralizeNoun,
};
