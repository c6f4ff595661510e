import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SponsorshipBadge } from "@/components/mention/sponsorship-badge";
import { Badge } from "@/components/ui/badge";
import type { ProductSummary } from "@/lib/api/generated";

interface ImageBadgesProps {
  product: Pick<ProductSummary, "category" | "hasSponsoredMention">;
}

/** The category and Sponsored badges over the bottom of a card's photo. */
export function ImageBadges({ product }: ImageBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-1.5 left-1.5 right-0 flex-row flex-wrap gap-1">
      <Badge tone="surface" text={t(`categories.${product.category}`)} />
      {product.hasSponsoredMention && <SponsorshipBadge isSponsored />}
    </View>
  );
}
