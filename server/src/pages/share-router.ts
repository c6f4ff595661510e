import { Router, type ErrorRequestHandler } from "express";
import { ZodError } from "zod";
import { getCreatorDetail } from "../catalog/creator-detail.js";
import { getProductDetail } from "../catalog/product-detail.js";
import { catalogRoutes } from "../catalog/routes.js";
import { getVideoDetail } from "../catalog/video-detail.js";
import type { Context } from "../context.js";
import { isDatabaseUnavailableError } from "../db/errors.js";
import { AppError } from "../errors.js";
import type { Logger } from "../logger.js";
import type { PageRenderer } from "./page-renderer.js";
import { buildCreatorView, buildProductView, buildVideoView } from "./share-views.js";

/** True for an unknown id, a malformed id, and an id with invalid percent-encoding. */
function isBrokenLinkError(error: unknown): boolean {
  if (error instanceof AppError) return error.code === "not_found";
  return error instanceof ZodError || error instanceof URIError;
}

function createErrorPageHandler(logger: Logger, renderPage: PageRenderer): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    if (isBrokenLinkError(error)) {
      response.status(404).send(renderPage("not-found"));
      return;
    }
    logger.error({ error, path: request.path }, "share page failed");
    response.status(isDatabaseUnavailableError(error) ? 503 : 500).send(renderPage("unavailable"));
  };
}

/** Serves the pages that a shared link opens on a device without the app. */
export function createShareRouter(
  { db, clock, logger }: Context,
  renderPage: PageRenderer,
): Router {
  const router = Router();
  router.get("/products/:id", async (request, response) => {
    const { id } = catalogRoutes.getProduct.params.parse(request.params);
    const product = await getProductDetail(db, id, clock.now());
    response.send(renderPage("product", buildProductView(product)));
  });
  router.get("/creators/:id", async (request, response) => {
    const { id } = catalogRoutes.getCreator.params.parse(request.params);
    const creator = await getCreatorDetail(db, id, clock.now());
    response.send(renderPage("creator", buildCreatorView(creator)));
  });
  router.get("/videos/:id", async (request, response) => {
    const { id } = catalogRoutes.getVideo.params.parse(request.params);
    const video = await getVideoDetail(db, id, clock.now());
    response.send(renderPage("video", buildVideoView(video)));
  });
  router.use((request) => {
    throw new AppError("not_found", `no share page matches ${request.path}`);
  });
  router.use(createErrorPageHandler(logger, renderPage));
  return router;
}
