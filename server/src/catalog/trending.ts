import { and, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../context.js";
import { brands, products } from "../db/schema/products.js";
import { productStats, trendingStats } from "../db/schema/stats.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import { getTrendingWindowStart } from "./love-score.js";
import { summaryColumns, toProductSummary } from "./product-summary.js";
import type { TrendingQuery } from "./routes.js";
import type { ProductSummary } from "./schemas.js";

const PAGE_SIZE = 20;

const { rankKey, lastMentionAt, priceDropPercent, creatorCount, productId } = trendingStats;

const KEYSET_BY_SORT = {
  most_loved: createKeyset({ rankKey, creatorCount, productId }),
  newest_mention: createKeyset({ lastMentionAt, creatorCount, productId }),
  price_drop: createKeyset({ priceDropPercent, rankKey, creatorCount, productId }),
};

type TrendingLoader = (query: TrendingQuery) => Promise<Page<ProductSummary>>;

/** The parts of a query that change its SQL text. */
interface StatementShape {
  sort: TrendingQuery["sort"];
  hasCategory: boolean;
  hasCursor: boolean;
}

function prepareLoader(
  { db, clock }: Context,
  name: string,
  shape: StatementShape,
): TrendingLoader {
  const keyset = KEYSET_BY_SORT[shape.sort];
  const statement = db
    .select({ ...summaryColumns, sortKey: keyset.columns })
    .from(trendingStats)
    .innerJoin(products, eq(products.id, productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .innerJoin(productStats, eq(productStats.productId, productId))
    .where(
      and(
        gte(lastMentionAt, sql.placeholder("windowStart")),
        eq(trendingStats.category, sql.placeholder("category")).if(shape.hasCategory),
        keyset.isAfterPlaceholders.if(shape.hasCursor),
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_SIZE + 1)
    .prepare(name);

  return async ({ category, cursor }) => {
    const now = clock.now();
    const windowStart = getTrendingWindowStart(now);
    const rows = await statement.execute({ ...keyset.parseCursor(cursor), category, windowStart });
    return buildKeysetPage(rows, PAGE_SIZE, (row) => toProductSummary(row, "recent", now));
  };
}

/** Creates a loader that prepares the statement of each query shape on its first use. */
export function createTrendingLoader(context: Context): TrendingLoader {
  const loaderByName = new Map<string, TrendingLoader>();
  return (query) => {
    const { sort, category, cursor } = query;
    const shape = { sort, hasCategory: category !== "all", hasCursor: cursor !== undefined };
    const name = ["trending", ...Object.values(shape)].join("_");
    const loadPage = loaderByName.get(name) ?? prepareLoader(context, name, shape);
    loaderByName.set(name, loadPage);
    return loadPage(query);
  };
}
