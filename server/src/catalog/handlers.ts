import type { Context } from "../context.js";
import { cacheResponses } from "../http/response-cache.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import type { CatalogConfig } from "./config.js";
import { getCreatorDetail } from "./creator-detail.js";
import { listCreators } from "./creator-list.js";
import { getProductDetail } from "./product-detail.js";
import { listProductMentions } from "./product-mentions.js";
import { catalogRoutes } from "./routes.js";
import { createTrendingLoader } from "./trending.js";
import { getVideoDetail } from "./video-detail.js";

export function createCatalogHandlers(context: Context, config: CatalogConfig): RouteHandler[] {
  const { db, clock } = context;
  const cacheOptions = { ttlMs: config.trendingCacheTtlMs, clock };
  const loadTrendingPage = cacheResponses(createTrendingLoader(context), cacheOptions);

  return [
    handleRoute(catalogRoutes.listProducts, ({ query }) => loadTrendingPage(query)),
    handleRoute(catalogRoutes.getProduct, ({ params }) =>
      getProductDetail(db, params.id, clock.now()),
    ),
    handleRoute(catalogRoutes.listProductMentions, ({ params, query }) =>
      listProductMentions(db, params.id, query),
    ),
    handleRoute(catalogRoutes.listCreators, ({ query }) => listCreators(db, query.cursor)),
    handleRoute(catalogRoutes.getCreator, ({ params, query }) =>
      getCreatorDetail(db, params.id, clock.now(), query.cursor),
    ),
    handleRoute(catalogRoutes.getVideo, ({ params }) => getVideoDetail(db, params.id, clock.now())),
  ];
}
