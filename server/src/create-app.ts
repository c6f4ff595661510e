import type { Express, Router } from "express";
import type { z } from "zod";
import { createAccountHandlers } from "./account/handlers.js";
import { appIdentityConfigSchema } from "./app-identity.js";
import { createAuthenticator } from "./auth/authenticator.js";
import type { CodeHasher } from "./auth/code-hasher.js";
import { authConfigSchema } from "./auth/config.js";
import { createAuthHandlers } from "./auth/handlers.js";
import { createBillingHandlers } from "./billing/handlers.js";
import type { ReceiptVerifier } from "./billing/receipt-verifier.js";
import { catalogConfigSchema } from "./catalog/config.js";
import { createCatalogHandlers } from "./catalog/handlers.js";
import type { Context } from "./context.js";
import { createFollowHandlers } from "./follows/handlers.js";
import { createHealthHandlers } from "./health/handlers.js";
import { httpConfigSchema } from "./http/config.js";
import { createHttpApp } from "./http/http-app.js";
import type { Mailer } from "./mail/mailer.js";
import { createNotificationHandlers } from "./notifications/handlers.js";
import { siteConfigSchema } from "./pages/config.js";
import { createPagesRouter } from "./pages/router.js";
import { createPasskeyHandlers } from "./passkeys/handlers.js";
import type { RelyingParty } from "./passkeys/relying-party.js";
import { createReportHandlers } from "./reports/handlers.js";
import { createSaveHandlers } from "./saves/handlers.js";
import { createSearchHandlers } from "./search/handlers.js";

export const appConfigSchemas = {
  http: httpConfigSchema,
  auth: authConfigSchema,
  appIdentity: appIdentityConfigSchema,
  catalog: catalogConfigSchema,
  site: siteConfigSchema,
};

interface AppDependencies {
  context: Context;
  config: z.output<z.ZodObject<typeof appConfigSchemas>>;
  mailer: Mailer;
  codeHasher: CodeHasher;
  relyingParty: RelyingParty;
  receiptVerifier: ReceiptVerifier;
  webhookRouters: Router[];
}

export function createApp(dependencies: AppDependencies): Express {
  const { context, config, mailer, codeHasher, relyingParty, receiptVerifier } = dependencies;
  const { appIdentity, site } = config;
  const { jwtSecret } = config.auth;
  const { publicUrl } = config.http;

  return createHttpApp({
    config: config.http,
    logger: context.logger,
    authenticate: createAuthenticator(context, jwtSecret),
    handlers: [
      ...createHealthHandlers(context),
      ...createCatalogHandlers(context, config.catalog),
      ...createSearchHandlers(context),
      ...createReportHandlers(context),
      ...createAuthHandlers(context, { jwtSecret, mailer, codeHasher }),
      ...createPasskeyHandlers(context, { jwtSecret, relyingParty }),
      ...createAccountHandlers(context),
      ...createSaveHandlers(context),
      ...createFollowHandlers(context),
      ...createBillingHandlers(context, receiptVerifier),
      ...createNotificationHandlers(context),
    ],
    routers: [
      ...dependencies.webhookRouters,
      createPagesRouter(context, { publicUrl, appIdentity, site, mailer, codeHasher }),
    ],
  });
}
