import { siteConfigSchema } from "../../src/pages/config.js";
import { createPagesRouter } from "../../src/pages/router.js";
import { codeHasher, mailer } from "../auth/auth-api.js";
import { appIdentity } from "../passkeys/passkey-api.js";
import { createTestApi, httpConfig } from "../support/api.js";
import { context } from "../support/context.js";

export function createPagesApi(environment = {}) {
  const site = siteConfigSchema.parse(environment);
  const dependencies = { publicUrl: httpConfig.publicUrl, appIdentity, site, mailer, codeHasher };
  return createTestApi([], { routers: [createPagesRouter(context, dependencies)] });
}
