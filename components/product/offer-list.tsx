import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { DividedCard } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/headers";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Offer } from "@/lib/api/generated";
import { formatPrice } from "@/lib/format/numbers";
import { formatShopTitle } from "@/lib/format/products";
import { openWebPage } from "@/lib/web-page";
import { OfferNotes } from "./offer-notes";

function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong">{offer.retailer}</Text>
          {offer.isLowest && <Badge tone="primary" text={t("product.lowest")} />}
        </View>
        <OfferNotes offer={offer} />
      </View>
      <Text variant="bodyStrong" className={offer.isInStock ? "text-foreground" : "text-secondary"}>
        {formatPrice(offer.price, offer.currency)}
      </Text>
      <Button
        size="small"
        variant={offer.isLowest ? "primary" : "outline"}
        title={t("product.shop")}
        label={formatShopTitle(offer)}
        onPress={() => openWebPage(offer.url)}
      />
    </View>
  );
}

export function OfferList({ offers }: { offers: Offer[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t("product.offersTitle")} />
      {offers.length === 0 ? (
        <Notice icon="storefront-outline" message={t("product.noOffers")} />
      ) : (
        <DividedCard>
          {offers.map((offer) => (
            <OfferRow key={offer.id} offer={offer} />
          ))}
        </DividedCard>
      )}
    </View>
  );
}
