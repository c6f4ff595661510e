import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TopGradient } from "@/components/ui/top-gradient";
import { useShareProduct } from "@/hooks/catalog/use-share-product";
import { useCloseScreen } from "@/hooks/use-close-screen";
import type { ProductPreview } from "@/lib/api/generated";

const BAR_HEIGHT = 56;
const FADE_DISTANCE = 80;

interface ProductHeaderProps {
  product: ProductPreview;
  scrollOffset: SharedValue<number>;
  galleryHeight: number;
}

/** Floats over the gallery, and turns solid as the gallery scrolls away. */
export function ProductHeader({
  product,
  scrollOffset,
  galleryHeight,
}: ProductHeaderProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  const shareProduct = useShareProduct();

  const solidOffset = galleryHeight - insets.top - 2 * BAR_HEIGHT;
  const solidStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [solidOffset - FADE_DISTANCE, solidOffset],
      [0, 1],
      "clamp",
    ),
  }));

  return (
    <View style={{ paddingTop: insets.top }}>
      {/* Keeps the status bar legible over any photo. */}
      <TopGradient color="background" height={2 * insets.top} />
      <Animated.View style={[StyleSheet.absoluteFill, solidStyle]}>
        <View
          aria-hidden
          className="flex-1 justify-center border-b border-border bg-background px-16"
          style={{ paddingTop: insets.top }}
        >
          <Text variant="largeStrong" numberOfLines={1} className="text-center">
            {product.name}
          </Text>
        </View>
      </Animated.View>
      <View className="flex-row items-center justify-between px-3" style={{ height: BAR_HEIGHT }}>
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={closeScreen}
          className="bg-background"
        />
        <IconButton
          icon="share-outline"
          label={t("product.share")}
          onPress={() => shareProduct(product)}
          className="bg-background"
        />
      </View>
    </View>
  );
}
