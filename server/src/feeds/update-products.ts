import { and, eq, ne, notExists, or, sql, type SQL } from "drizzle-orm";
import { offers, priceHolds } from "../db/schema/offers.js";
import { products } from "../db/schema/products.js";
import type { Variant } from "../prices/plan-offers.js";
import { toBatchRelation } from "../db/bulk-rows.js";
import { findShade } from "./display-name.js";
import type { ImportJob } from "./import-job.js";
import type { FeedItem } from "./parse-item.js";
import { readGroups, stagedGroups, stagedItems, type Group } from "./staging-tables.js";
import { storeOffers } from "./store-offers.js";

interface ProductRow {
  /** The product's id. */
  key: string;
  commonName: string;
  /** Null in the extra row of a product that the retailer offered before this import. */
  item: FeedItem | null;
}

function selectProductRows(retailer: string): SQL {
  return sql`
    select product_id as key, common_name as "commonName", item, row_number
    from ${stagedItems} join ${stagedGroups} using (group_key)
    union all select product_id, '', null, 0 from ${offers} where retailer = ${retailer}
    union all select product_id, '', null, 0 from ${priceHolds} where retailer = ${retailer}
    order by key, row_number`;
}

function toVariants(rows: ProductRow[]): Variant[] {
  return rows.flatMap(({ item, commonName }) => {
    if (!item?.url || !item.price || !item.currency) return [];
    const { url, price, currency, size, isFullSize, isInStock } = item;
    const shade = item.shade ?? findShade(item.name, commonName);
    return { url, price, currency, size, isFullSize, shade, isInStock };
  });
}

/** A product's images follow one retailer's feed for as long as that retailer offers the product. */
async function storeImages(
  { transaction, retailer }: ImportJob,
  groups: Group<ProductRow>[],
): Promise<void> {
  const images = groups.flatMap((rows) => {
    const item = rows.find((row) => row.item?.imageUrls.length)?.item;
    return item ? { id: rows[0].key, imageUrls: item.imageUrls } : [];
  });
  const imageUrls = sql`batch."imageUrls"`;
  const imageRetailerOffers = transaction
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.productId, products.id), eq(offers.retailer, products.imageRetailer)));
  const hasChanged = and(eq(products.imageRetailer, retailer), ne(products.imageUrls, imageUrls));
  await transaction
    .update(products)
    .set({ imageUrls, imageRetailer: retailer })
    .from(toBatchRelation({ id: products.id, imageUrls: products.imageUrls }, images))
    .where(and(eq(products.id, sql`batch."id"`), or(hasChanged, notExists(imageRetailerOffers))));
}

/** Stores the images and offers of the matched products, and withdraws the retailer's other offers. */
export async function updateProducts(job: ImportJob): Promise<void> {
  const { transaction, retailer, summary } = job;
  // A table without links lists products only, and says nothing about the retailer's offers.
  const hasOffers = summary.currencies.length > 0;
  let productCount = 0;
  for await (const groups of readGroups<ProductRow>(transaction, selectProductRows(retailer))) {
    await storeImages(job, groups);
    const variantsByProductId = new Map(groups.map((rows) => [rows[0].key, toVariants(rows)]));
    if (hasOffers) await storeOffers(job, variantsByProductId);
    productCount += groups.filter((rows) => rows.some((row) => row.item)).length;
  }
  summary.updatedCount = productCount - summary.createdCount;
}
