import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import express, { Router, type RequestHandler } from "express";
import type { AppIdentity } from "../app-identity.js";
import { createEmailCodeService, type EmailCodeDependencies } from "../auth/email-codes.js";
import type { Context } from "../context.js";
import { createAssociationRouter } from "./association-router.js";
import type { SiteConfig } from "./config.js";
import { createDeletionRouter } from "./deletion-router.js";
import { createPageRenderer } from "./page-renderer.js";
import { createShareRouter } from "./share-router.js";

const PUBLIC_DIRECTORY = fileURLToPath(new URL("../../public", import.meta.url));

interface PagesDependencies extends EmailCodeDependencies {
  publicUrl: string;
  appIdentity: AppIdentity;
  site: SiteConfig;
}

function serveFontPackage(stylesheetUrl: string): RequestHandler {
  return express.static(dirname(fileURLToPath(stylesheetUrl)), { maxAge: "30d" });
}

export function createPagesRouter(context: Context, dependencies: PagesDependencies): Router {
  const renderPage = createPageRenderer(dependencies.publicUrl, dependencies.site);
  const codeService = createEmailCodeService(context, dependencies);

  const router = Router();
  router.use("/assets", express.static(PUBLIC_DIRECTORY, { maxAge: "1h" }));
  router.use(
    "/fonts/dm-sans",
    serveFontPackage(import.meta.resolve("@fontsource-variable/dm-sans")),
  );
  router.use(
    "/fonts/fraunces",
    serveFontPackage(import.meta.resolve("@fontsource-variable/fraunces")),
  );
  router.use("/.well-known", createAssociationRouter(dependencies.appIdentity));
  router.use("/share", createShareRouter(context, renderPage));
  router.use("/delete-account", createDeletionRouter(context, codeService, renderPage));
  router.get("/terms", (_request, response) => {
    response.send(renderPage("terms"));
  });
  router.get("/privacy", (_request, response) => {
    response.send(renderPage("privacy"));
  });
  return router;
}
