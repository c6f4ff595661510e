import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { VideoDetail } from "@/lib/api/generated";
import { formatSponsorshipEvidence } from "@/lib/format/mentions";

const MAX_EVIDENCE_COUNT = 3;

export function SponsorshipNotice({ video }: { video: VideoDetail }): ReactElement | null {
  const { t } = useTranslation();
  const sponsorships = video.mentions.flatMap((mention) => mention.sponsorship ?? []);

  if (sponsorships.length > 0) {
    const evidence = [...new Set(sponsorships.map(formatSponsorshipEvidence))];
    return (
      <Notice
        tone="caution"
        icon="megaphone"
        title={t("video.includesSponsored")}
        message={evidence.slice(0, MAX_EVIDENCE_COUNT).join("\n")}
      />
    );
  }
  if (!video.isSponsoredVideo) return null;
  return (
    <Notice
      tone="caution"
      icon="megaphone"
      title={t("video.hasSponsor")}
      message={t("video.hasSponsorExplained")}
    />
  );
}
