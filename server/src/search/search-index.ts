import { eq, sql } from "drizzle-orm";
import { syncTable, syncTableRows } from "../catalog/sync-table.js";
import type { Queryable } from "../db/client.js";
import { brandAliases, brands, products } from "../db/schema/products.js";
import {
  creatorSearchDocuments,
  productSearchDocuments,
  productStats,
  searchTerms,
} from "../db/schema/stats.js";
import { creators } from "../db/schema/videos.js";
import { listNameTerms, listTerms } from "./terms.js";

/**
 * Terms hold only letters and digits, so joining them gives a tsvector literal. It includes their
 * initials, which `buildTsquery` matches in place of one-character prefixes.
 */
function toTsvector(terms: string[]): string {
  const initials = terms.map((term) => term.charAt(0));
  return [...new Set([...terms, ...initials])].join(" ");
}

async function loadTermsByBrandId(db: Queryable): Promise<Map<string, string[]>> {
  const names = await db
    .select({ brandId: brands.id, name: brands.name })
    .from(brands)
    .unionAll(
      db.select({ brandId: brandAliases.brandId, name: brandAliases.alias }).from(brandAliases),
    );

  const termsByBrandId = new Map<string, string[]>();
  for (const { brandId, name } of names) {
    termsByBrandId.set(brandId, listNameTerms(name).concat(termsByBrandId.get(brandId) ?? []));
  }
  return termsByBrandId;
}

async function refreshProductDocuments(db: Queryable): Promise<void> {
  const termsByBrandId = await loadTermsByBrandId(db);
  const rows = await db
    .select({
      productId: products.id,
      brandId: products.brandId,
      name: products.name,
      creatorCount: productStats.creatorCount,
    })
    .from(productStats)
    .innerJoin(products, eq(products.id, productStats.productId));

  const documents = rows.map(({ productId, brandId, name, creatorCount }) => {
    const terms = listTerms(name).concat(termsByBrandId.get(brandId) ?? []);
    return { productId, creatorCount, terms: toTsvector(terms) };
  });
  await syncTableRows(db, productSearchDocuments, documents);
}

async function refreshCreatorDocuments(db: Queryable): Promise<void> {
  const rows = await db.select({ creatorId: creators.id, name: creators.name }).from(creators);
  const documents = rows.map(({ creatorId, name }) => {
    return { creatorId, terms: toTsvector(listNameTerms(name)) };
  });
  await syncTableRows(db, creatorSearchDocuments, documents);
}

/** Indexes every creator, and the products that have `productStats`, which must be up to date. */
export async function refreshSearchIndex(db: Queryable): Promise<void> {
  await refreshProductDocuments(db);
  await refreshCreatorDocuments(db);
  const termQuery = sql`
    select lexeme from ${productSearchDocuments}, unnest(${productSearchDocuments.terms})
    union select lexeme from ${creatorSearchDocuments}, unnest(${creatorSearchDocuments.terms})
  `;
  await syncTable(db, searchTerms, termQuery);
}
