import type { ReactElement } from "react";
import { View } from "react-native";
import { AvatarStack } from "@/components/ui/avatar";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SCREEN_PADDING } from "@/constants/theme";
import { useOpenProduct } from "@/hooks/catalog/use-product-preview";
import type { CreatorProduct, ProductSummary } from "@/lib/api/generated";
import { formatProductLabel } from "@/lib/format/products";
import { ImageBadges } from "./image-badges";
import { PriceLine } from "./price-line";
import { ProductImage } from "./product-image";
import { ProductName } from "./product-name";
import { SaveButton } from "./save-button";

/** Each card has half of the grid's 12-point gap as its margin (`mx-1.5`). */
export const GRID_PADDING = SCREEN_PADDING - 6;

interface ProductCardProps {
  product: ProductSummary | CreatorProduct;
  details: string;
  avatarUrls?: string[];
  dropPercent?: number;
}

export function ProductCard({
  product,
  details,
  avatarUrls = [],
  dropPercent,
}: ProductCardProps): ReactElement {
  const openProduct = useOpenProduct();
  return (
    <View className="mx-1.5 mb-5">
      <Touchable
        label={formatProductLabel(product, product.hasSponsoredMention, details)}
        onPress={() => openProduct(product)}
        className="gap-1"
      >
        <View className="mb-1">
          <ProductImage
            product={product}
            iconSize={44}
            uncroppedClassName="px-3 pb-8 pt-4"
            className="aspect-[10/11] rounded-2xl"
          />
          <ImageBadges product={product} />
        </View>
        <ProductName product={product} />
        <View className="flex-row items-center gap-1">
          {avatarUrls.length > 0 && <AvatarStack urls={avatarUrls.slice(0, 2)} size={16} />}
          <Text variant="caption" className="shrink">
            {details}
          </Text>
        </View>
        <PriceLine product={product} dropPercent={dropPercent} />
      </Touchable>
      <SaveButton product={product} variant="overlay" />
    </View>
  );
}

export function ProductGridSkeleton(): ReactElement {
  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      {[1, 2, 3, 4].map((cardNumber) => (
        <View key={cardNumber} className="w-1/2 gap-2 px-1.5 pb-5">
          <SkeletonBlock className="aspect-[10/11] rounded-2xl" />
          <SkeletonBlock className="h-3 w-1/3" />
          <SkeletonBlock className="h-3.5 w-5/6" />
          <SkeletonBlock className="h-3.5 w-3/5" />
        </View>
      ))}
    </View>
  );
}
