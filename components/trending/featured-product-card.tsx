import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ImageBadges } from "@/components/product/image-badges";
import { PriceLine } from "@/components/product/price-line";
import { ProductImage } from "@/components/product/product-image";
import { SaveButton } from "@/components/product/save-button";
import { AvatarStack } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenProduct } from "@/hooks/catalog/use-product-preview";
import type { ProductSort, ProductSummary } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";
import { formatMentionCounts, formatProductLabel, hasLongName } from "@/lib/format/products";
import { joinLabel } from "@/lib/format/text";

interface FeaturedProductCardProps {
  product: ProductSummary;
  sort: ProductSort;
}

/** The wide card of the first product under `sort`. */
export function FeaturedProductCard({ product, sort }: FeaturedProductCardProps): ReactElement {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  const counts = formatMentionCounts(product);
  // When no price has dropped, "Price drop" is ordered by love score.
  const effectiveSort =
    sort === "price_drop" && product.priceDropPercent === 0 ? "most_loved" : sort;
  const rank = t(`trending.sorts.${effectiveSort}.leader`);

  return (
    <View className="mx-1.5 mb-4">
      <Touchable
        label={formatProductLabel(product, product.hasSponsoredMention, joinLabel(rank, counts))}
        onPress={() => openProduct(product)}
      >
        <Card className="min-h-52 flex-row">
          <View className="w-[47%]">
            <ProductImage product={product} iconSize={44} className="flex-1" />
            <ImageBadges product={product} />
          </View>
          <View className="flex-1 justify-between gap-2 p-3.5">
            <Text variant="label" className="text-primary">
              {rank}
            </Text>
            <View className="gap-1">
              <Text variant="label" numberOfLines={1}>
                {product.brand}
              </Text>
              <Text
                variant="heading"
                numberOfLines={4}
                className={mergeClassNames("mb-1", hasLongName(product) && "text-large")}
              >
                {product.name}
              </Text>
              <AvatarStack urls={product.creatorAvatarUrls} size={24} />
              <Text variant="caption">{counts}</Text>
            </View>
            <PriceLine
              product={product}
              variant="largeStrong"
              dropPercent={product.priceDropPercent}
            />
          </View>
        </Card>
      </Touchable>
      <View className="absolute right-[53%] top-0 h-[52px] w-[52px]">
        <SaveButton product={product} variant="overlay" />
      </View>
    </View>
  );
}
