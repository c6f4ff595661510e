import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { brands, products } from "../db/schema/products.js";
import { isOutdated } from "../prices/freshness.js";
import type { ProductPreview } from "./schemas.js";

/** The input of `toProductPreview`. The query joins `products` and `brands`. */
export const previewColumns = {
  id: products.id,
  brand: brands.name,
  name: products.name,
  category: products.category,
  imageUrls: products.imageUrls,
  lowestPrice: products.lowestPrice,
  currency: products.currency,
  priceStatus: products.priceStatus,
  priceCheckedAt: products.priceCheckedAt,
};

export type PreviewRow = SelectResultFields<typeof previewColumns>;

export function toProductPreview(row: PreviewRow, now: Date): ProductPreview {
  const { priceCheckedAt, ...preview } = row;
  // The stored status is only as recent as the worker's last run.
  const isStale = priceCheckedAt !== null && isOutdated(priceCheckedAt, now);
  if (isStale && preview.priceStatus === "current") return { ...preview, priceStatus: "outdated" };
  return preview;
}
