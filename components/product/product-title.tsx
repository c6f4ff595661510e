import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { ProductDetail, ProductPreview } from "@/lib/api/generated";
import { hasLongName } from "@/lib/format/products";
import { isAtHistoricLow } from "@/lib/prices";
import { PriceLine } from "./price-line";

interface ProductTitleProps {
  product: ProductPreview;
  detail: ProductDetail | undefined;
}

export function ProductTitle({ product, detail }: ProductTitleProps): ReactElement {
  const { t } = useTranslation();
  const isHistoricLow = detail !== undefined && isAtHistoricLow(detail);
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {product.brand}
        </Text>
        <Badge tone="neutral" text={t(`categories.${product.category}`)} />
      </View>
      <Text role="heading" variant={hasLongName(product) ? "heading" : "title"}>
        {product.name}
      </Text>
      <PriceLine
        product={product}
        variant="largeStrong"
        dropPercent={isHistoricLow ? 0 : detail?.priceDropPercent}
      >
        {isHistoricLow && <Badge tone="primary" icon="arrow-down" text={t("price.historicLow")} />}
        <Text variant="small">{detail?.referenceSize}</Text>
      </PriceLine>
    </View>
  );
}
