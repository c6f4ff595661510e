import type { Offer, ProductPreview, ProductSummary } from "../api/generated";
import { i18n } from "../i18n";
import { formatPrice } from "./numbers";
import { joinDetails, joinLabel } from "./text";

const MAX_SHORT_NAME_LENGTH = 32;

export function formatProductName(product: ProductPreview): string {
  return `${product.brand} ${product.name}`;
}

export function formatLowestPrice({ lowestPrice, currency }: ProductPreview): string {
  return lowestPrice && currency ? formatPrice(lowestPrice, currency) : i18n.t("price.none");
}

/** Returns the label of a price that is not current, or null. */
export function formatPriceStatus({ priceStatus }: ProductPreview): string | null {
  return priceStatus && priceStatus !== "current" ? i18n.t(`price.${priceStatus}`) : null;
}

export function formatMentionCounts(product: ProductSummary): string {
  return joinDetails(
    i18n.t("counts.creators", { count: product.creatorCount }),
    i18n.t("counts.mentions", { count: product.mentionCount }),
  );
}

/** The one accessibility label of a product's card or row. */
export function formatProductLabel(
  product: ProductPreview,
  isSponsored: boolean,
  details?: string,
): string {
  return joinLabel(
    formatProductName(product),
    formatLowestPrice(product),
    formatPriceStatus(product),
    details,
    isSponsored && i18n.t("mention.sponsored"),
  );
}

/** "Shop $35.70 at Glowmart" */
export function formatShopTitle({ price, currency, retailer }: Offer): string {
  return i18n.t("product.shopAt", { price: formatPrice(price, currency), retailer });
}

/** A long name gets smaller type where it is a title. */
export function hasLongName(product: ProductPreview): boolean {
  return product.name.length > MAX_SHORT_NAME_LENGTH;
}
