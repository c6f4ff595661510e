import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import type { Offer } from "@/lib/api/generated";
import { joinDetails } from "@/lib/format/text";

/** The disclosures that accompany every link to `offer`. */
export function OfferNotes({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const variant = joinDetails(offer.size, offer.shade);
  return (
    <>
      {variant !== "" && (
        <Text variant="caption" className="text-foreground">
          {variant}
        </Text>
      )}
      {offer.isAffiliate && <Text variant="caption">{t("product.affiliate")}</Text>}
      {!offer.isInStock && (
        <Text variant="caption" className="text-sponsored">
          {t("price.sold_out")}
        </Text>
      )}
      {offer.isOutdated && (
        <Text variant="caption" className="text-sponsored">
          {t("price.outdated")}
        </Text>
      )}
    </>
  );
}
