import type { Server } from "node:http";
import { fileURLToPath } from "node:url";
import cors from "cors";
import express, { Router, type Express } from "express";
import { createCodeHasher, type CodeHasher } from "../src/auth/code-hasher.js";
import type { Context } from "../src/context.js";
import { createApp } from "../src/create-app.js";
import { describeError } from "../src/db/errors.js";
import { createErrorHandler } from "../src/http/error-handler.js";
import { startServer, stopServer } from "../src/http/server.js";
import { createJobs, startJobs } from "../src/jobs.js";
import { createSmtpMailer } from "../src/mail/mailer.js";
import type { DevConfig } from "./config.js";
import { createConsoleRouter } from "./console/console-router.js";
import { getServerUrls, type ServerUrls } from "./network.js";
import { seedDatabase } from "./seed/seed-database.js";
import { createSerialQueue } from "./serial-queue.js";
import { createStandIns, type StandIns } from "./stand-ins/create-stand-ins.js";
import type { MailboxMessage } from "./stand-ins/mailbox.js";
import { createStandInRouter } from "./stand-ins/stand-in-router.js";

const PUBLIC_DIRECTORY = fileURLToPath(new URL("public", import.meta.url));

export interface DevServer {
  apiUrls: ServerUrls;
  standInUrls: ServerUrls;
  stop(): Promise<void>;
}

interface Listener {
  server: Server;
  urls: ServerUrls;
  /** Starts empty, because the routes depend on `urls`. */
  router: Router;
}

async function startListener(
  { logger }: Context,
  config: DevConfig,
  port: number,
): Promise<Listener> {
  const router = Router();
  const app = express().use(router, createErrorHandler(logger));
  try {
    const server = await startServer(app, { host: config.http.host, port });
    return { server, router, urls: getServerUrls(server, config.network.publicHost) };
  } catch (cause) {
    const reason = describeError(cause);
    throw new Error(`cannot use port ${port} (${reason}); free it or set PORT`, { cause });
  }
}

async function assertPortIsFree(context: Context, config: DevConfig, port: number): Promise<void> {
  const { server } = await startListener(context, config, port);
  await stopServer(server);
}

function createDevApp(
  context: Context,
  config: DevConfig,
  standIns: StandIns,
  codeHasher: CodeHasher,
): Express {
  return createApp({
    context,
    config,
    mailer: createSmtpMailer({
      smtpUrl: standIns.mailbox.smtpUrl,
      from: "Dewly <hello@dewly.test>",
    }),
    codeHasher,
    relyingParty: { id: "localhost", origins: [config.network.previewUrl] },
    receiptVerifier: standIns.receiptVerifier,
    webhookRouters: [],
  });
}

/**
 * Starts the stand-ins on the port after the API's, loads the demo data from them, and then starts
 * the API and the worker. With port 0, both servers take any free port.
 */
export async function startDevServer(
  context: Context,
  config: DevConfig,
  onMail: (message: MailboxMessage) => void,
): Promise<DevServer> {
  const { port } = config.http;
  await assertPortIsFree(context, config, port);
  const standInListener = await startListener(context, config, port === 0 ? 0 : port + 1);
  const standIns = await createStandIns(context, standInListener.urls, onMail);
  standInListener.router.use(createStandInRouter(standIns));
  await seedDatabase(context, standIns);

  const apiListener = await startListener(context, config, port);
  const http = { ...config.http, publicUrl: apiListener.urls.publicUrl };
  const codeHasher = createCodeHasher();
  const app = createDevApp(context, { ...config, http }, standIns, codeHasher);
  apiListener.router.use(cors({ exposedHeaders: "Retry-After", maxAge: 600 }), app);

  // A concurrent job could claim an action's pushes, and deliver them after the action replies.
  const queue = createSerialQueue();
  const jobs = createJobs(context, standIns).map((job) => ({
    ...job,
    run: () => queue.run(job.run),
  }));
  standInListener.router.use("/console", createConsoleRouter(context, standIns, queue));
  // The console and the shop pages build on the styles and fonts of the API's pages.
  standInListener.router.get(["/assets/*path", "/fonts/*path"], app);
  standInListener.router.use(express.static(PUBLIC_DIRECTORY));

  const runner = await startJobs(context, jobs);
  return {
    apiUrls: apiListener.urls,
    standInUrls: standInListener.urls,
    async stop() {
      await Promise.all([stopServer(apiListener.server), runner.stop()]);
      // A paused player keeps its download open, and would delay the shutdown.
      standInListener.server.closeAllConnections();
      await Promise.all([
        stopServer(standInListener.server),
        standIns.mailbox.close(),
        codeHasher.close(),
      ]);
    },
  };
}
