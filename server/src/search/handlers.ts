import type { Context } from "../context.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { searchRoutes } from "./routes.js";
import { searchCatalog } from "./search-catalog.js";

export function createSearchHandlers({ db, clock }: Context): RouteHandler[] {
  return [
    handleRoute(searchRoutes.searchCatalog, ({ query }) => searchCatalog(db, query.q, clock.now())),
  ];
}
