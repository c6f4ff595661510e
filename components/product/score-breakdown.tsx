import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DividedCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { ProductDetail } from "@/lib/api/generated";
import { formatNumber, formatScore } from "@/lib/format/numbers";

const TERM_ICONS = {
  organic_creators: "people-outline",
  organic_mentions: "checkmark-circle-outline",
  sponsored_mentions: "megaphone-outline",
} as const;

export function ScoreBreakdown({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  if (!product.scoreBreakdown) {
    return <Notice icon="time-outline" message={t("score.noneExplained")} />;
  }

  const { terms, recencyFactor } = product.scoreBreakdown;
  return (
    <DividedCard>
      {terms.map(({ type, count, weight }) => (
        <ListRow
          key={type}
          icon={TERM_ICONS[type]}
          title={t(`score.terms.${type}`)}
          description={`${formatNumber(count)} × ${formatNumber(weight)}`}
        >
          <Text variant="bodyStrong">+ {formatNumber(count * weight)}</Text>
        </ListRow>
      ))}
      <ListRow
        icon="time-outline"
        title={t("score.recency")}
        description={t("score.recencyExplained")}
      >
        <Text variant="bodyStrong">× {formatNumber(recencyFactor)}</Text>
      </ListRow>
      <View className="flex-row items-center justify-between bg-primary-container px-4 py-3">
        <Text variant="bodyStrong">{t("score.title")}</Text>
        <Text variant="heading" className="text-primary">
          {formatScore(product.loveScore)}
        </Text>
      </View>
    </DividedCard>
  );
}
