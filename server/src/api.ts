import { createCodeHasher } from "./auth/code-hasher.js";
import { billingConfigSchema } from "./billing/config.js";
import { createReceiptVerifier } from "./billing/create-receipt-verifier.js";
import { createStoreWebhookRouter } from "./billing/webhooks.js";
import { loadConfig } from "./config.js";
import { appConfigSchemas, createApp } from "./create-app.js";
import { connectDatabase, databaseConfigSchema } from "./db/client.js";
import { REQUEST_TIMEOUTS } from "./db/pool.js";
import { startServer, stopServer } from "./http/server.js";
import { createLogger, logConfigSchema } from "./logger.js";
import { mailConfigSchema } from "./mail/config.js";
import { createSmtpMailer } from "./mail/mailer.js";
import { createRelyingParty } from "./passkeys/relying-party.js";
import { runMain, waitForShutdownSignal } from "./process.js";
import { systemClock } from "./time.js";

runMain(async () => {
  const config = loadConfig({
    database: databaseConfigSchema,
    log: logConfigSchema,
    ...appConfigSchemas,
    mail: mailConfigSchema,
    billing: billingConfigSchema,
  });
  const logger = createLogger(config.log);
  const db = await connectDatabase(config.database.url, logger, REQUEST_TIMEOUTS);
  const context = { db, logger, clock: systemClock };

  const codeHasher = createCodeHasher();
  const receiptVerifier = createReceiptVerifier(context, config.billing);
  const app = createApp({
    context,
    config,
    mailer: createSmtpMailer(config.mail),
    codeHasher,
    relyingParty: createRelyingParty(config.http.publicUrl, config.appIdentity),
    receiptVerifier,
    webhookRouters: [createStoreWebhookRouter(context, config.billing, receiptVerifier)],
  });
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(app, config.http);
  logger.info({ address: server.address() }, "API started");

  logger.info({ signal: await shutdownSignal }, "API stopping");
  await stopServer(server);
  await codeHasher.close();
  await db.$client.end();
});
