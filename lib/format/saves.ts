import type { SavedProduct } from "../api/generated";
import { i18n } from "../i18n";
import { formatPrice } from "./numbers";

export function formatPriceAtSave({ priceAtSave, product }: SavedProduct): string | null {
  if (!priceAtSave || !product.currency) return null;
  return i18n.t("saved.priceAtSave", { price: formatPrice(priceAtSave, product.currency) });
}

/** Returns how far a current price is below the price at save, or null without a drop. */
export function formatDropSinceSave({ priceAtSave, product }: SavedProduct): string | null {
  const { lowestPrice, currency, priceStatus } = product;
  if (!priceAtSave || !currency || priceStatus !== "current") return null;
  const drop = Number(priceAtSave) - Number(lowestPrice);
  return drop > 0 ? formatPrice(drop, currency) : null;
}
