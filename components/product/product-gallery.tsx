import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { ProductPreview } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";
import { formatProductName } from "@/lib/format/products";
import { ProductImage } from "./product-image";

interface ProductGalleryProps {
  product: ProductPreview;
  height: number;
}

export function ProductGallery({ product, height }: ProductGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  // A product without photos has one page, which shows its category's icon.
  const pageCount = Math.max(product.imageUrls.length, 1);
  const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {pageIndexes.map((pageIndex) => (
          <View
            key={pageIndex}
            accessible
            role="img"
            aria-label={t("product.photo", {
              name: formatProductName(product),
              number: pageIndex + 1,
              total: pageCount,
            })}
            style={{ width, height }}
          >
            <ProductImage
              product={product}
              imageIndex={pageIndex}
              iconSize={80}
              uncroppedClassName="px-4 pb-12 pt-16"
              className="flex-1"
            />
          </View>
        ))}
      </ScrollView>
      {pageCount > 1 && (
        <View className="absolute inset-x-0 bottom-9 flex-row justify-center gap-1.5">
          {pageIndexes.map((pageIndex) => (
            <View
              key={pageIndex}
              className={mergeClassNames(
                "h-1.5 rounded-full",
                pageIndex === visibleIndex ? "w-[18px] bg-black/80" : "w-1.5 bg-black/30",
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}
