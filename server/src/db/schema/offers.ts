import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { money, timestamptz } from "../columns.js";
import { brands, products } from "./products.js";

export const feeds = pgTable("feeds", {
  retailer: text().primaryKey(),
  /** A secret: affiliate networks put the API key in the path or the query. */
  url: text().notNull(),
  isAffiliate: boolean().notNull().default(false),
  /** The currency of prices that state none. */
  currency: char({ length: 3 }),
  /** The time of the last successful check. */
  checkedAt: timestamptz(),
  /** Why the last check failed. Null after a successful one. */
  lastError: text(),
});

/** One row per product, retailer, currency and size. */
export const offers = pgTable(
  "offers",
  {
    id: uuid().primaryKey().defaultRandom(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    retailer: text().notNull(),
    url: text().notNull(),
    isAffiliate: boolean().notNull().default(false),
    price: money().notNull(),
    currency: char({ length: 3 }).notNull(),
    /** Null when the feed states no size, which counts as the product's reference size. */
    size: text(),
    /** Set when the retailer's shades differ in price. */
    shade: text(),
    isInStock: boolean().notNull().default(true),
    checkedAt: timestamptz().notNull(),
  },
  (table) => [
    unique("offers_size_unique").on(table.productId, table.retailer, table.currency, table.size),
    check("offers_price_positive", sql`${table.price} > 0`),
  ],
);

/** A period in which a retailer had the product's reference size in stock at one price. */
export const pricePoints = pgTable(
  "price_points",
  {
    id: uuid().primaryKey().defaultRandom(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    retailer: text().notNull(),
    price: money().notNull(),
    at: timestamptz().notNull(),
    /** Null while the price is current. */
    endedAt: timestamptz(),
  },
  (table) => [index("price_points_product_index").on(table.productId, table.endedAt)],
);

/** An implausibly low price that every check since `firstSeenAt` has returned. */
export const priceHolds = pgTable(
  "price_holds",
  {
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    retailer: text().notNull(),
    /** The offer's currency and size, from `getOfferKey`. */
    offerKey: text().notNull(),
    price: money().notNull(),
    firstSeenAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.retailer, table.offerKey, table.price] }),
  ],
);

/** Every GTIN, item group id and name under which a feed has listed a product. */
export const productKeys = pgTable(
  "product_keys",
  {
    key: text().primaryKey(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
  },
  (table) => [index("product_keys_product_index").on(table.productId)],
);

/** The brand and name of a product that was merged into `productId`. Extraction still matches them. */
export const mergedProductNames = pgTable("merged_product_names", {
  id: uuid().primaryKey().defaultRandom(),
  productId: uuid()
    .notNull()
    .references(() => products.id, { onDelete: "cascade" }),
  brandId: uuid()
    .notNull()
    .references(() => brands.id, { onDelete: "cascade" }),
  name: text().notNull(),
});
