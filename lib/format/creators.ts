import type { Creator, CreatorDetail, CreatorProduct } from "../api/generated";
import { i18n } from "../i18n";
import { formatDate } from "./dates";
import { formatCompactCount } from "./numbers";
import { joinDetails } from "./text";

export function formatSubscriberCount({ subscriberCount }: Creator): string | null {
  if (subscriberCount === null) return null;
  return i18n.t("creator.subscriberCount", { value: formatCompactCount(subscriberCount) });
}

/** Rounds down, so that a creator with any sponsored mention never shows 100%. */
export function formatOrganicPercent({
  mentionCount,
  sponsoredMentionCount,
}: CreatorDetail): string {
  if (mentionCount === 0) return "–";
  const value = Math.floor((100 * (mentionCount - sponsoredMentionCount)) / mentionCount);
  return i18n.t("counts.percent", { value });
}

/** "Jan 7 · In 3 videos" */
export function formatCreatorProductDetails({
  lastMentionAt,
  mentionCount,
}: CreatorProduct): string {
  return joinDetails(
    formatDate(lastMentionAt),
    i18n.t("creator.videoCount", { count: mentionCount }),
  );
}
