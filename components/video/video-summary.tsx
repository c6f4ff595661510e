import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CreatorLink } from "@/components/creator/creator-link";
import { FollowButton } from "@/components/creator/follow-button";
import { SectionHeader } from "@/components/ui/headers";
import { Text } from "@/components/ui/text";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { VideoDetail } from "@/lib/api/generated";
import { formatSubscriberCount } from "@/lib/format/creators";
import { formatDate, formatDuration } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { SponsorshipNotice } from "./sponsorship-notice";
import { YouTubeMark } from "./youtube-mark";

export function VideoSummary({
  video,
  startSec,
}: {
  video: VideoDetail;
  startSec: number;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasStartTime = startSec > 0 && video.isAvailable && !isOffline;
  return (
    <View className="gap-2.5 pt-4">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {video.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="small">
            {joinDetails(
              formatDate(video.publishedAt),
              hasStartTime && t("video.playingFrom", { time: formatDuration(startSec) }),
            )}
          </Text>
          <YouTubeMark />
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <CreatorLink creator={video.creator} details={formatSubscriberCount(video.creator)} />
        <FollowButton creator={video.creator} size="small" variant="outline" />
      </View>
      <SponsorshipNotice video={video} />
      <SectionHeader title={t("video.productsTitle")} />
    </View>
  );
}
