import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductGridSkeleton } from "@/components/product/product-card";
import { Avatar } from "@/components/ui/avatar";
import { SectionHeader } from "@/components/ui/headers";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Statistic, StatisticRow } from "@/components/ui/statistics";
import { Text } from "@/components/ui/text";
import { YouTubeMark } from "@/components/video/youtube-mark";
import type { CreatorDetail } from "@/lib/api/generated";
import { formatOrganicPercent } from "@/lib/format/creators";
import { formatRelativeTime } from "@/lib/format/dates";
import { formatCompactCount } from "@/lib/format/numbers";
import { FollowButton } from "./follow-button";

export function CreatorProfile({ creator }: { creator: CreatorDetail }): ReactElement {
  const { t } = useTranslation();
  const { subscriberCount, mentionCount, lastVideoAt } = creator;
  return (
    <View className="mx-1.5 gap-3">
      <View className="items-center gap-1">
        <View className="mb-1 rounded-full border-4 border-surface">
          <Avatar url={creator.avatarUrl} size={96} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {creator.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-x-3">
          <YouTubeMark />
          {lastVideoAt !== null && (
            <Text variant="small">
              {t("creator.lastVideo", { time: formatRelativeTime(lastVideoAt) })}
            </Text>
          )}
        </View>
      </View>
      <StatisticRow>
        <Statistic
          value={
            subscriberCount === null ? t("creator.hidden") : formatCompactCount(subscriberCount)
          }
          label={t("creator.subscribers")}
        />
        <Statistic
          value={formatCompactCount(mentionCount)}
          label={t("creator.mentions", { count: mentionCount })}
        />
        <Statistic value={formatOrganicPercent(creator)} label={t("mention.organic")} />
      </StatisticRow>
      <FollowButton creator={creator} />
      {creator.products.length > 0 && (
        <SectionHeader title={t("creator.picksTitle")}>
          <Text variant="small">{t("creator.picksOrder")}</Text>
        </SectionHeader>
      )}
    </View>
  );
}

export function CreatorSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[104px] w-[104px] self-center rounded-full" />
      <SkeletonBlock className="mb-6 h-7 w-1/2 self-center" />
      <SkeletonBlock className="h-[68px]" />
      <SkeletonBlock className="mb-11 h-[52px] rounded-full" />
      <ProductGridSkeleton />
    </Skeleton>
  );
}
