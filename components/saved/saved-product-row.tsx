import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SponsorshipBadge } from "@/components/mention/sponsorship-badge";
import { PriceLine } from "@/components/product/price-line";
import { ProductImage } from "@/components/product/product-image";
import { ProductName } from "@/components/product/product-name";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOpenProduct } from "@/hooks/catalog/use-product-preview";
import { useRemoveSave } from "@/hooks/saves/use-remove-save";
import type { SavedProduct } from "@/lib/api/generated";
import { formatMentionCounts, formatProductLabel } from "@/lib/format/products";
import { formatDropSinceSave, formatPriceAtSave } from "@/lib/format/saves";
import { joinLabel } from "@/lib/format/text";
import { SwipeToRemove } from "./swipe-to-remove";

export function SavedProductRow({ savedProduct }: { savedProduct: SavedProduct }): ReactElement {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  const removeSave = useRemoveSave();

  const { product, productId, priceAtSave } = savedProduct;
  const drop = formatDropSinceSave(savedProduct);
  const priceAtSaveText = formatPriceAtSave(savedProduct);
  const details = joinLabel(drop && t("price.down", { amount: drop }), priceAtSaveText);

  return (
    <View className="mb-2.5">
      {/* The key discards the swipe state when the list reuses this row. */}
      <SwipeToRemove
        key={productId}
        label={formatProductLabel(product, product.hasSponsoredMention, details)}
        onPress={() => openProduct(product)}
        onRemove={() => removeSave({ productId, priceAtSave })}
      >
        <Card className="flex-row items-center gap-3 p-2.5">
          <ProductImage product={product} className="h-24 w-20 rounded-xl" />
          <View className="flex-1 gap-0.5">
            <ProductName product={product} />
            <PriceLine
              product={product}
              variant="largeStrong"
              className={drop ? "text-primary" : undefined}
            >
              {drop !== null && <Badge tone="primary" icon="arrow-down" text={drop} />}
              {product.hasSponsoredMention && <SponsorshipBadge isSponsored />}
            </PriceLine>
            {priceAtSaveText !== null && <Text variant="caption">{priceAtSaveText}</Text>}
            <Text variant="caption">{formatMentionCounts(product)}</Text>
          </View>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Card>
      </SwipeToRemove>
    </View>
  );
}
