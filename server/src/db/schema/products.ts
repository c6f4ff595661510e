import { sql } from "drizzle-orm";
import { char, doublePrecision, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { CATEGORIES } from "../../categories.js";
import { money, timestamptz } from "../columns.js";

export const categoryEnum = pgEnum("category", CATEGORIES);
export const priceStatusEnum = pgEnum("price_status", ["current", "outdated", "sold_out"]);

export const brands = pgTable("brands", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  normalizedName: text().notNull().unique("brands_normalized_name_unique"),
});

export const brandAliases = pgTable("brand_aliases", {
  normalizedAlias: text().primaryKey(),
  alias: text().notNull(),
  brandId: uuid()
    .notNull()
    .references(() => brands.id, { onDelete: "cascade" }),
  createdAt: timestamptz().notNull().defaultNow(),
});

export const products = pgTable(
  "products",
  {
    id: uuid().primaryKey().defaultRandom(),
    brandId: uuid()
      .notNull()
      .references(() => brands.id, { onDelete: "cascade" }),
    name: text().notNull(),
    category: categoryEnum().notNull(),
    imageUrls: text()
      .array()
      .notNull()
      .default(sql`'{}'::text[]`),
    /** The retailer whose feed supplied `imageUrls`. */
    imageRetailer: text(),
    /** Null until the first import of a full-size offer, which also fixes `referenceSize`. */
    currency: char({ length: 3 }),
    referenceSize: text(),
    // The next four columns are derived from offers by storeProductPrices.
    lowestPrice: money(),
    priceStatus: priceStatusEnum(),
    priceCheckedAt: timestamptz(),
    priceDropPercent: doublePrecision().notNull().default(0),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [index("products_brand_index").on(table.brandId)],
);

/** Keeps shared links and delivered pushes working after `products merge` deletes a product. */
export const productRedirects = pgTable("product_redirects", {
  mergedProductId: uuid().primaryKey(),
  productId: uuid()
    .notNull()
    .references(() => products.id, { onDelete: "cascade" }),
});
