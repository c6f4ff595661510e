import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Text, type TextProps } from "@/components/ui/text";
import type { ProductPreview } from "@/lib/api/generated";
import { formatLowestPrice, formatPriceStatus } from "@/lib/format/products";

interface PriceLineProps extends Pick<TextProps, "variant" | "className"> {
  product: ProductPreview;
  dropPercent?: number;
  /** Shown after the price. */
  children?: ReactNode;
}

export function PriceLine({
  product,
  dropPercent = 0,
  variant = "bodyStrong",
  className,
  children,
}: PriceLineProps): ReactElement {
  const { t } = useTranslation();
  const status = formatPriceStatus(product);
  const roundedDropPercent = Math.round(dropPercent);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Text variant={product.lowestPrice ? variant : "small"} className={className}>
        {formatLowestPrice(product)}
      </Text>
      {roundedDropPercent > 0 && (
        <Badge
          tone="primary"
          icon="arrow-down"
          text={t("counts.percent", { value: roundedDropPercent })}
        />
      )}
      {status !== null && (
        <Text variant="caption" className="text-sponsored">
          {status}
        </Text>
      )}
      {children}
    </View>
  );
}
