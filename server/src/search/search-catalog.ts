import { desc, eq, sql, type SQL } from "drizzle-orm";
import { creatorColumns } from "../catalog/columns.js";
import {
  matchTrendingStats,
  summaryColumns,
  toProductSummary,
} from "../catalog/product-summary.js";
import type { Creator, ProductSummary } from "../catalog/schemas.js";
import type { Queryable } from "../db/client.js";
import { brands, products } from "../db/schema/products.js";
import {
  creatorSearchDocuments,
  productSearchDocuments,
  productStats,
  trendingStats,
} from "../db/schema/stats.js";
import { creators } from "../db/schema/videos.js";
import { listCorrectionGroups } from "./corrections.js";
import type { SearchResults } from "./routes.js";
import { normalizeText, splitWords, type Alternatives } from "./terms.js";

const MAX_PRODUCT_COUNT = 20;
const MAX_CREATOR_COUNT = 10;
/** Folding can lengthen a query many times, and the cost of correcting it is quadratic. */
const MAX_TEXT_LENGTH = 100;
const EMPTY_RESULTS: SearchResults = { products: [], creators: [] };

/** Matches a document that has every word of one alternative as a prefix: "lip:* & oil:* | …". */
function toTsquery(alternatives: Alternatives): SQL {
  const conjunctions = alternatives.map((words) => words.map((word) => `${word}:*`).join(" & "));
  return sql`${conjunctions.join(" | ")}::tsquery`;
}

async function findProducts(db: Queryable, tsquery: SQL, now: Date): Promise<ProductSummary[]> {
  const { productId, creatorCount, terms } = productSearchDocuments;
  const matches = db
    .select({ productId, creatorCount })
    .from(productSearchDocuments)
    .where(sql`${terms} @@ ${tsquery}`)
    .orderBy(desc(creatorCount), desc(productId))
    .limit(MAX_PRODUCT_COUNT)
    .as("matches");
  const rows = await db
    .select(summaryColumns)
    .from(matches)
    .innerJoin(products, eq(products.id, matches.productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .leftJoin(productStats, eq(productStats.productId, products.id))
    .leftJoin(trendingStats, matchTrendingStats(now))
    .orderBy(desc(matches.creatorCount), desc(matches.productId));
  return rows.map((row) => toProductSummary(row, "allTime", now));
}

function findCreators(db: Queryable, tsquery: SQL): Promise<Creator[]> {
  return db
    .select(creatorColumns)
    .from(creatorSearchDocuments)
    .innerJoin(creators, eq(creators.id, creatorSearchDocuments.creatorId))
    .where(sql`${creatorSearchDocuments.terms} @@ ${tsquery}`)
    .orderBy(sql`${creators.subscriberCount} desc nulls last`, creators.id)
    .limit(MAX_CREATOR_COUNT);
}

async function findResults(
  db: Queryable,
  alternatives: Alternatives,
  now: Date,
): Promise<SearchResults | undefined> {
  const tsquery = toTsquery(alternatives);
  const [products, creators] = await Promise.all([
    findProducts(db, tsquery, now),
    findCreators(db, tsquery),
  ]);
  return products.length + creators.length > 0 ? { products, creators } : undefined;
}

/** Finds products and creators by word prefixes. A typo is assumed only when nothing matches. */
export async function searchCatalog(
  db: Queryable,
  query: string,
  now: Date,
): Promise<SearchResults> {
  const text = normalizeText(query).slice(0, MAX_TEXT_LENGTH);
  const words = splitWords(text);
  if (words.length === 0) return EMPTY_RESULTS;

  const results = await findResults(db, [words], now);
  if (results) return results;

  for (const corrections of await listCorrectionGroups(db, text)) {
    const correctedResults = await findResults(db, corrections, now);
    if (correctedResults) return correctedResults;
  }
  return EMPTY_RESULTS;
}
