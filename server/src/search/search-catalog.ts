import { eq, sql } from "drizzle-orm";
import { creatorColumns } from "../catalog/columns.js";
import type { Creator } from "../catalog/schemas.js";
import type { Queryable } from "../db/client.js";
import { creatorSearchDocuments } from "../db/schema/stats.js";
import { creators } from "../db/schema/videos.js";
import { listCorrectedTsqueries } from "./corrections.js";
import { findProducts } from "./find-products.js";
import type { SearchResults } from "./routes.js";
import { listQueryWords, normalizeText } from "./terms.js";
import { buildTsquery } from "./tsquery.js";

const MAX_CREATOR_COUNT = 10;
/** Folding can lengthen a query many times, and the cost of correcting it is quadratic. */
const MAX_TEXT_LENGTH = 100;
const EMPTY_RESULTS: SearchResults = { products: [], creators: [] };

function findCreators(db: Queryable, tsquery: string): Promise<Creator[]> {
  return db
    .select(creatorColumns)
    .from(creatorSearchDocuments)
    .innerJoin(creators, eq(creators.id, creatorSearchDocuments.creatorId))
    .where(sql`${creatorSearchDocuments.terms} @@ ${tsquery}::tsquery`)
    .orderBy(sql`${creators.subscriberCount} desc nulls last`, creators.id)
    .limit(MAX_CREATOR_COUNT);
}

async function findResults(
  db: Queryable,
  tsquery: string,
  now: Date,
): Promise<SearchResults | undefined> {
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
  const words = listQueryWords(text);
  if (words.length === 0) return EMPTY_RESULTS;

  const results = await findResults(db, buildTsquery(words, "prefix"), now);
  if (results) return results;

  for (const tsquery of await listCorrectedTsqueries(db, text)) {
    const correctedResults = await findResults(db, tsquery, now);
    if (correctedResults) return correctedResults;
  }
  return EMPTY_RESULTS;
}
