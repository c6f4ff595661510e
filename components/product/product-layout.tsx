import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { RefreshControl, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { ToastHost } from "@/components/ui/toast-host";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import type { ProductDetail, ProductPreview } from "@/lib/api/generated";
import { ProductGallery } from "./product-gallery";
import { ProductHeader } from "./product-header";
import { ProductTitle } from "./product-title";
import { ShopBar } from "./shop-bar";

/** How far the content's rounded top edge covers the gallery. */
const CONTENT_OVERLAP = 24;

interface ProductLayoutProps {
  product: ProductPreview;
  query: UseQueryResult<ProductDetail>;
  children: ReactNode;
}

/** The parts of Product that a card's data is enough for: gallery, title and bars. */
export function ProductLayout({ product, query, children }: ProductLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const refreshControlProps = usePullToRefresh(query.refetch);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  // On a short phone the title must still be visible without scrolling.
  const galleryHeight = Math.min(width + CONTENT_OVERLAP, height * 0.55);

  return (
    <View className="flex-1 bg-background">
      <View className="absolute inset-x-0 top-0 z-10">
        <ProductHeader
          product={product}
          scrollOffset={scrollOffset}
          galleryHeight={galleryHeight}
        />
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
      </View>
      <View className="flex-1">
        <Animated.ScrollView
          onScroll={handleScroll}
          refreshControl={
            <RefreshControl progressViewOffset={insets.top} {...refreshControlProps} />
          }
        >
          <ProductGallery product={product} height={galleryHeight} />
          <View
            className="gap-3 rounded-t-3xl bg-background px-4 pb-8 pt-5"
            style={{ marginTop: -CONTENT_OVERLAP }}
          >
            <ProductTitle product={product} detail={query.data} />
            {children}
          </View>
        </Animated.ScrollView>
        <ToastHost bottomInset={0} />
      </View>
      <ShopBar product={product} offer={query.data?.offers[0]} isLoading={query.isLoading} />
    </View>
  );
}
