import type { Sponsorship } from "../extraction/types.js";
import { getWatchUrl } from "../ingestion/watch-url.js";
import type { ReviewItem, ReviewList } from "./review-queue.js";

function formatSponsorship(sponsorship: Sponsorship | null): string {
  if (!sponsorship) return "no";
  return sponsorship.evidence
    ? `${sponsorship.reason} ("${sponsorship.evidence}")`
    : sponsorship.reason;
}

function formatReviewItem({ mention, openReports, ...names }: ReviewItem): string[] {
  const state = mention.reviewStatus ?? (mention.isVisible ? "visible" : "hidden");
  const reports = openReports.map(({ reason, reportCount }) => `${reason} (${reportCount})`);
  return [
    `${mention.id}  ${state}, confidence ${mention.confidence.toFixed(2)}`,
    `  Product:   ${names.brandName} ${names.productName} (${mention.productId})`,
    `  Video:     ${names.creatorName}: ${names.videoTitle}`,
    `  Quote:     ${mention.quote}`,
    `  Sponsored: ${formatSponsorship(mention.sponsorship)}`,
    `  Watch:     ${getWatchUrl(mention.videoId, mention.timestampSec)}`,
    ...(reports.length > 0 ? [`  Reports:   ${reports.join(", ")}`] : []),
    "",
  ];
}

/** Returns the lines that `mentions review` prints for one list. */
export function formatReviewList(title: string, { items, totalCount }: ReviewList): string[] {
  const countText = totalCount === 0 ? "none" : `${items.length} of ${totalCount}`;
  return [`${title}: ${countText}`, "", ...items.flatMap(formatReviewItem)];
}
