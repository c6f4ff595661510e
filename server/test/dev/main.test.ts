import { once } from "node:events";
import { createServer } from "node:net";
import { sql } from "drizzle-orm";
import { expect, it, onTestFinished, vi } from "vitest";
import { databaseUrl, db } from "../support/context.js";
import { createCreator } from "../support/factories.js";
import { PROCESS_TIMEOUT_MS, runProcess, startProcess } from "../support/processes.js";

vi.setConfig({ testTimeout: PROCESS_TIMEOUT_MS });

/** The name of a temporary database, e.g. "dewly_temporary_1fc082a4". */
const DATABASE_NAME_PATTERN = /dewly_temporary_\w+/;

const ENVIRONMENT = {
  DATABASE_URL: databaseUrl,
  HOST: "127.0.0.1",
  DEV_HOST: "127.0.0.1",
  PORT: "0",
};

/** Returns a loopback port whose server closes every connection. */
async function occupyPort() {
  const server = createServer((socket) => socket.resume().end()).listen(0, "127.0.0.1");
  onTestFinished(() => server.close());
  await once(server, "listening");
  return server.address().port;
}

it("drops a temporary database on shutdown", async () => {
  const devProcess = startProcess(["dev/main.ts", "--temporary-database"], ENVIRONMENT);
  await devProcess.waitForLine("Dewly server is ready");

  const { exitCode, stdout } = await devProcess.stop();

  const [name] = stdout.match(DATABASE_NAME_PATTERN);
  const { rows } = await db.execute(sql`select 1 from pg_database where datname = ${name}`);
  expect(exitCode).toBe(0);
  expect(rows).toEqual([]);
});

it("names the address of an unreachable PostgreSQL", async () => {
  const port = await occupyPort();

  const { stderr } = await runProcess(["dev/main.ts"], {
    ...ENVIRONMENT,
    DATABASE_URL: `postgres://postgres:secret@127.0.0.1:${port}/dewly_dev`,
  });

  expect(stderr).toBe(
    `error: cannot reach PostgreSQL at 127.0.0.1:${port}/postgres (Connection terminated unexpectedly); start it or set DATABASE_URL\n`,
  );
});

it("names a port that is taken", async () => {
  const port = await occupyPort();

  const { stderr } = await runProcess(["dev/main.ts"], { ...ENVIRONMENT, PORT: port });

  expect(stderr).toBe(
    `error: cannot use port ${port} (listen EADDRINUSE: address already in use 127.0.0.1:${port}); free it or set PORT\n`,
  );
});

it("refuses a database that holds a real creator", async () => {
  await createCreator({ name: "Ada" });

  const { stderr } = await runProcess(["dev/main.ts"], ENVIRONMENT);

  expect(stderr).toBe(
    'error: creator "Ada" is not demo data; set DATABASE_URL to a database for development\n',
  );
});
