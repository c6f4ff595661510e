import type { ReactElement } from "react";
import { View } from "react-native";
import { SponsorshipBadge } from "@/components/mention/sponsorship-badge";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenProduct } from "@/hooks/catalog/use-product-preview";
import type { ProductSummary } from "@/lib/api/generated";
import { formatMentionCounts, formatProductLabel } from "@/lib/format/products";
import { PriceLine } from "./price-line";
import { ProductImage } from "./product-image";
import { ProductName } from "./product-name";
import { SaveButton } from "./save-button";

interface ProductRowProps {
  product: ProductSummary;
  onOpen?: () => void;
}

export function ProductRow({ product, onOpen }: ProductRowProps): ReactElement {
  const openProduct = useOpenProduct();
  const counts = formatMentionCounts(product);
  return (
    <View className="-mr-2 flex-row items-center py-1.5">
      <Touchable
        label={formatProductLabel(product, product.hasSponsoredMention, counts)}
        onPress={() => {
          onOpen?.();
          openProduct(product);
        }}
        className="flex-1 flex-row items-center gap-3"
      >
        <ProductImage product={product} className="h-[76px] w-[76px] rounded-xl" />
        <View className="flex-1 gap-0.5">
          <ProductName product={product} />
          <Text variant="caption">{counts}</Text>
          <PriceLine product={product} variant="smallStrong">
            {product.hasSponsoredMention && <SponsorshipBadge isSponsored />}
          </PriceLine>
        </View>
      </Touchable>
      <SaveButton product={product} variant="plain" />
    </View>
  );
}

export function ProductRowsSkeleton(): ReactElement {
  return (
    <Skeleton className="px-0 pt-2">
      {[1, 2, 3, 4].map((rowNumber) => (
        <View key={rowNumber} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-[76px] w-[76px] rounded-xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-1/4" />
            <SkeletonBlock className="h-3.5 w-3/4" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
