import {
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";
import { categoryEnum } from "./products.js";

// refreshCatalog derives every table here from the visible mentions. Like materialized views, they
// have no foreign keys, so a refresh neither blocks nor fails on a concurrent deletion. Readers
// join them to their source tables, and the next refresh deletes orphaned rows.

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const creatorProductStats = pgTable(
  "creator_product_stats",
  {
    productId: uuid().notNull(),
    creatorId: uuid().notNull(),
    mentionCount: integer().notNull(),
    sponsoredMentionCount: integer().notNull(),
    lastMentionAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.creatorId] }),
    index("creator_product_stats_creator_index").on(
      table.creatorId,
      table.lastMentionAt,
      table.productId,
    ),
  ],
);

export const productStats = pgTable("product_stats", {
  productId: uuid().primaryKey(),
  creatorCount: integer().notNull(),
  mentionCount: integer().notNull(),
  sponsoredMentionCount: integer().notNull(),
  lastMentionAt: timestamptz().notNull(),
  /** Of the creators with the newest mentions, newest first. Null for one without an avatar. */
  creatorAvatarUrls: jsonb().$type<(string | null)[]>().notNull(),
});

export const creatorStats = pgTable(
  "creator_stats",
  {
    creatorId: uuid().primaryKey(),
    /** The sort key of the creator list: 0 for a channel that hides its count. */
    subscriberCount: integer().notNull(),
    mentionCount: integer().notNull(),
    sponsoredMentionCount: integer().notNull(),
  },
  (table) => [index("creator_stats_subscribers_index").on(table.subscriberCount, table.creatorId)],
);

/** Counts cover the trending window. Product columns are copied so that one index serves a sort. */
export const trendingStats = pgTable(
  "trending_stats",
  {
    productId: uuid().primaryKey(),
    category: categoryEnum().notNull(),
    priceDropPercent: doublePrecision().notNull(),
    creatorCount: integer().notNull(),
    organicCreatorCount: integer().notNull(),
    mentionCount: integer().notNull(),
    sponsoredMentionCount: integer().notNull(),
    lastMentionAt: timestamptz().notNull(),
    rankKey: doublePrecision().notNull(),
  },
  ({ category, priceDropPercent, lastMentionAt, rankKey, creatorCount, productId }) => {
    const tieBreakers = [creatorCount, productId];
    return [
      index("trending_loved_index").on(rankKey, ...tieBreakers),
      index("trending_newest_index").on(lastMentionAt, ...tieBreakers),
      index("trending_drop_index").on(priceDropPercent, rankKey, ...tieBreakers),
      index("trending_category_loved_index").on(category, rankKey, ...tieBreakers),
      index("trending_category_newest_index").on(category, lastMentionAt, ...tieBreakers),
      index("trending_category_drop_index").on(category, priceDropPercent, rankKey, ...tieBreakers),
    ];
  },
);

export const productSearchDocuments = pgTable(
  "product_search_documents",
  {
    productId: uuid().primaryKey(),
    creatorCount: integer().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    // With fastupdate, every search also scans the index's list of pending entries.
    index("product_search_terms_index").using("gin", table.terms).with({ fastupdate: false }),
    index("product_search_popularity_index").on(table.creatorCount, table.productId),
  ],
);

export const creatorSearchDocuments = pgTable(
  "creator_search_documents",
  { creatorId: uuid().primaryKey(), terms: tsvector().notNull() },
  (table) => [
    index("creator_search_terms_index").using("gin", table.terms).with({ fastupdate: false }),
  ],
);

/** Every term of the search documents, for typo correction. */
export const searchTerms = pgTable("search_terms", { term: bytewiseText().primaryKey() });
