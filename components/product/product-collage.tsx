import type { ReactElement } from "react";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/app-icon";
import { useTrendingProducts } from "@/hooks/catalog/use-trending-products";
import { useThemeColors } from "@/hooks/use-theme-colors";
import type { ProductPreview } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";
import { ProductImage } from "./product-image";

function FramedPhoto({
  product,
  className,
}: {
  product: ProductPreview;
  className: string;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={mergeClassNames("rounded-card bg-surface p-1", className)}
      style={{ boxShadow: `0 8px 20px ${colors.black}1F` }}
    >
      <ProductImage product={product} className="flex-1 rounded-2xl" />
    </View>
  );
}

/** Three overlapping photos: `product`, when given, between trending ones. */
export function ProductCollage({ product }: { product?: ProductPreview }): ReactElement {
  const { data: trendingProducts = [] } = useTrendingProducts();
  const otherProducts = trendingProducts.filter(
    ({ id, imageUrls }) => id !== product?.id && imageUrls.length > 0,
  );
  const [center, left, right] = product ? [product, ...otherProducts] : otherProducts;

  return (
    <View className="h-40 flex-row items-center justify-center">
      {left && right && (
        <FramedPhoto product={left} className="-mr-7 mt-6 h-32 w-[104px] -rotate-[9deg]" />
      )}
      {center ? <FramedPhoto product={center} className="z-10 h-[148px] w-[120px]" /> : <AppIcon />}
      {right && <FramedPhoto product={right} className="-ml-7 mt-6 h-32 w-[104px] rotate-[9deg]" />}
    </View>
  );
}
