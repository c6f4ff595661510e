import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Statistic, StatisticRow } from "@/components/ui/statistics";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ProductDetail } from "@/lib/api/generated";
import { formatCompactCount, formatScore } from "@/lib/format/numbers";
import { joinLabel } from "@/lib/format/text";
import { rootNavigation } from "@/lib/navigation";

export function ProductStats({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { creatorCount, mentionCount, sponsoredMentionCount } = product;
  const hasScore = product.scoreBreakdown !== null;
  const score = hasScore ? formatScore(product.loveScore) : t("score.none");
  const organicShare = t("product.organicShare", {
    organic: formatCompactCount(mentionCount - sponsoredMentionCount),
    total: formatCompactCount(mentionCount),
  });

  return (
    <StatisticRow>
      <Touchable
        label={joinLabel(t("score.title"), t("score.period"), score)}
        onPress={() => rootNavigation.navigate("LoveScore", { productId: product.id })}
        className="items-center"
      >
        <Text variant={hasScore ? "heading" : "smallStrong"} className="text-center text-primary">
          {score}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="caption">{t("score.title")}</Text>
          <Icon name="information-circle-outline" size={13} color="secondary" />
        </View>
        <Text variant="caption" className="text-label">
          {t("score.period")}
        </Text>
      </Touchable>
      <Statistic
        value={formatCompactCount(creatorCount)}
        label={t("product.creators", { count: creatorCount })}
        period={t("product.allTime")}
      />
      <Statistic value={organicShare} label={t("mention.organic")} period={t("product.allTime")} />
    </StatisticRow>
  );
}
