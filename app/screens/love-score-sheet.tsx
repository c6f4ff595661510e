import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScoreBreakdown } from "@/components/product/score-breakdown";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useProduct } from "@/hooks/catalog/use-product";
import type { ScreenProps } from "@/lib/navigation";

export function LoveScoreSheet({ route }: ScreenProps<"LoveScore">): ReactElement {
  const { t } = useTranslation();
  const { data: product } = useProduct(route.params.productId);
  return (
    <Sheet title={t("score.title")} message={t("score.intro")}>
      {product && <ScoreBreakdown product={product} />}
      <Text variant="small">{t("score.organicExplained")}</Text>
    </Sheet>
  );
}
