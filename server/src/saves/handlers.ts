import type { Context } from "../context.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { saveRoutes } from "./routes.js";
import { listSavedProducts, listSaves } from "./save-lists.js";
import { removeSave, restoreSave, saveProduct } from "./saves.js";

export function createSaveHandlers(context: Context): RouteHandler[] {
  return [
    handleRoute(saveRoutes.listSavedProducts, ({ session, query }) =>
      listSavedProducts(context, session.userId, query.cursor),
    ),
    handleRoute(saveRoutes.listSaves, ({ session, query }) =>
      listSaves(context, session.userId, query.cursor),
    ),
    handleRoute(saveRoutes.saveProduct, ({ session, params }) =>
      saveProduct(context, { userId: session.userId, productId: params.productId }),
    ),
    handleRoute(saveRoutes.removeSave, ({ session, params }) =>
      removeSave(context, { userId: session.userId, productId: params.productId }),
    ),
    handleRoute(saveRoutes.restoreSave, ({ session, params }) =>
      restoreSave(context, { userId: session.userId, productId: params.productId }),
    ),
  ];
}
