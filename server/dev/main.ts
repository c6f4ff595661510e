import { randomBytes } from "node:crypto";
import { parseArgs } from "node:util";
import { printResult } from "../src/cli/output.js";
import { withDatabase } from "../src/db/client.js";
import { applyMigrations } from "../src/db/migrations.js";
import { createLogger } from "../src/logger.js";
import { runMain } from "../src/process.js";
import { systemClock } from "../src/time.js";
import { loadDevConfig, type DevConfig } from "./config.js";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "./databases.js";
import { demoLogins } from "./demo-data.js";
import { startDevServer, type DevServer } from "./dev-server.js";
import type { MailboxMessage } from "./stand-ins/mailbox.js";

// The listeners stay registered. npm forwards a Ctrl+C that the terminal has already sent, and
// that second signal must not interrupt the shutdown.
const shutdownSignal = new Promise((resolve) => {
  process.on("SIGINT", resolve).on("SIGTERM", resolve);
});

function printBanner({ apiUrls, standInUrls }: DevServer): void {
  const lines = [
    "Dewly server is ready",
    `  API      ${apiUrls.publicUrl}`,
    `  Console  ${standInUrls.loopbackUrl}/console`,
    "Test logins (sign-in codes appear here and in the console)",
    ...demoLogins.map(({ email, description }) => `  ${email.padEnd(19)}${description}`),
  ];
  lines.forEach(printResult);
}

function printMail({ to, subject }: MailboxMessage): void {
  printResult(`Mail to ${to}: ${subject}`);
}

async function runUntilShutdown(config: DevConfig, databaseName: string): Promise<void> {
  const logger = createLogger(config.log);
  await withDatabase(getDatabaseUrl(databaseName), logger, async (db) => {
    printResult(`Loading the demo data into ${databaseName}…`);
    await applyMigrations(db);
    const server = await startDevServer({ db, logger, clock: systemClock }, config, printMail);
    printBanner(server);
    await shutdownSignal;
    await server.stop();
  });
}

runMain(async () => {
  const { values } = parseArgs({ options: { "temporary-database": { type: "boolean" } } });
  const isTemporary = values["temporary-database"];
  const config = loadDevConfig(process.env);
  const databaseName = isTemporary
    ? `dewly_temporary_${randomBytes(4).toString("hex")}`
    : decodeURIComponent(new URL(config.database.url).pathname.slice(1));

  await createDatabaseIfMissing(databaseName);
  try {
    await runUntilShutdown(config, databaseName);
  } finally {
    if (isTemporary) await dropDatabase(databaseName);
  }
});
