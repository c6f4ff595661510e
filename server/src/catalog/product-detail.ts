import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { brands, products } from "../db/schema/products.js";
import { productStats, trendingStats } from "../db/schema/stats.js";
import { AppError } from "../errors.js";
import { getPriceHistory } from "../prices/history.js";
import { listOffers } from "../prices/offers.js";
import { computeScoreBreakdown } from "./love-score.js";
import { selectMentionPage } from "./product-mentions.js";
import { resolveProductId } from "./product-redirects.js";
import { matchTrendingStats, summaryColumns, toProductSummary } from "./product-summary.js";
import type { ProductDetail } from "./schemas.js";

const MAX_MENTION_COUNT = 10;

/** For the id of a merged product, returns the product that it was merged into. */
export async function getProductDetail(
  db: Queryable,
  id: string,
  now: Date,
): Promise<ProductDetail> {
  const productId = await resolveProductId(db, id);
  const productQuery = db
    .select({ ...summaryColumns, referenceSize: products.referenceSize })
    .from(products)
    .innerJoin(brands, eq(brands.id, products.brandId))
    .leftJoin(productStats, eq(productStats.productId, products.id))
    .leftJoin(trendingStats, matchTrendingStats(now))
    .where(eq(products.id, productId));

  const [[row], mentionPage, offers, priceHistory] = await Promise.all([
    productQuery,
    selectMentionPage(db, productId, { filter: "all", pageSize: MAX_MENTION_COUNT }),
    listOffers(db, productId, now),
    getPriceHistory(db, productId, now),
  ]);
  if (!row) throw new AppError("not_found", `product ${id} does not exist`);

  return {
    ...toProductSummary(row, "allTime", now),
    referenceSize: row.referenceSize,
    scoreBreakdown: row.recent && computeScoreBreakdown(row.recent, now),
    mentions: mentionPage.items,
    offers,
    priceHistory,
  };
}
