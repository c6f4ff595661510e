import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useSave } from "@/hooks/saves/use-saves";
import type { Offer, ProductPreview } from "@/lib/api/generated";
import { formatShopTitle } from "@/lib/format/products";
import { openWebPage } from "@/lib/web-page";
import { OfferNotes } from "./offer-notes";
import { SaveButton } from "./save-button";

interface ShopBarProps {
  product: ProductPreview;
  offer: Offer | undefined;
  isLoading: boolean;
}

function ShopAction({ product, offer, isLoading }: ShopBarProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave(product.id);

  if (isLoading) return <SkeletonBlock className="h-[52px] rounded-full" />;
  if (!offer) {
    return (
      <View className="min-h-[52px] justify-center">
        <Text className="text-secondary">
          {t(save ? "product.savedToTrack" : "product.saveToTrack")}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        title={formatShopTitle(offer)}
        variant={offer.isInStock ? "primary" : "outline"}
        onPress={() => openWebPage(offer.url)}
        className="px-4"
      />
      <View className="mt-1 flex-row flex-wrap justify-center gap-x-2">
        <OfferNotes offer={offer} />
      </View>
    </>
  );
}

export function ShopBar(props: ShopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row gap-3 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <SaveButton product={props.product} variant="tonal" />
      <View className="flex-1">
        <ShopAction {...props} />
      </View>
    </View>
  );
}
