import type { ProductMention, Sponsorship } from "../api/generated";
import { i18n } from "../i18n";
import { formatDate, formatDuration } from "./dates";
import { joinDetails } from "./text";

/** "Jan 7 · Gifted by the brand · In 3 of their videos" */
export function formatMentionDetails({
  video,
  sponsorship,
  creatorVideoCount,
}: ProductMention): string {
  return joinDetails(
    formatDate(video.publishedAt),
    sponsorship && i18n.t(`mention.reasons.${sponsorship.reason}`),
    creatorVideoCount > 1 && i18n.t("mention.repeated", { count: creatorVideoCount }),
  );
}

export function formatWatchPrompt({ video, timestampSec }: ProductMention): string {
  if (!video.isAvailable) return i18n.t("video.notices.removed");
  if (timestampSec === null) return i18n.t("mention.untimed");
  return i18n.t("mention.watchAt", { time: formatDuration(timestampSec) });
}

/** Says why a mention is sponsored, e.g. "The description says “gifted by Pomlo”." */
export function formatSponsorshipEvidence({ source, evidence }: Sponsorship): string {
  return i18n.t(`mention.evidence.${source}`, { evidence });
}
