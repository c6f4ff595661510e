import { dirname } from "node:path";
import { describe, expect, inject, it, onTestFinished, vi } from "vitest";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "../../dev/databases.js";
import { signAccessToken } from "../../src/auth/tokens.js";
import { products } from "../../src/db/schema/products.js";
import { createSession, JWT_SECRET } from "../support/api.js";
import { databaseUrl, db } from "../support/context.js";
import { startApi, startWorker } from "../support/entry-points.js";
import { createUser } from "../support/factories.js";
import { PROCESS_TIMEOUT_MS, runProcess } from "../support/processes.js";
import { writeTemporaryFile } from "../support/temporary-files.js";

vi.setConfig({ testTimeout: PROCESS_TIMEOUT_MS });

describe("api", () => {
  it("lists every missing variable", async () => {
    const { exitCode, stderr } = await runProcess(["src/api.ts"], {});

    expect(exitCode).toBe(1);
    expect(stderr.trim().split("\n")).toEqual([
      "error: invalid configuration:",
      "  DATABASE_URL: is required",
      "  PUBLIC_URL: is required",
      "  JWT_SECRET: is required",
      "  SMTP_URL: is required",
      "  MAIL_FROM: is required",
    ]);
  });

  it("serves requests until SIGTERM, and then exits with status 0", async () => {
    const { api, stop } = await startApi();
    await api.get("/health").expect(200);

    expect(await stop()).toMatchObject({ exitCode: 0, stderr: "" });
  });

  it("refuses FakeBilling's receipt", async () => {
    const { api } = await startApi();
    const user = await createUser();
    const accessToken = await signAccessToken(JWT_SECRET, await createSession(user), new Date());
    const receipt = JSON.stringify({
      subscriptionId: "subscription-1",
      productId: "dewly_pro_annual",
      accountId: user.id,
      purchasedAt: new Date(),
    });

    const response = await api
      .post("/me/entitlement")
      .auth(accessToken, { type: "bearer" })
      .send({ store: "app_store", receipt });

    expect(response).toMatchObject({ status: 422, body: { code: "receipt_invalid" } });
  });
});

describe("worker", () => {
  it("lists every missing variable", async () => {
    const { exitCode, stderr } = await runProcess(["src/worker.ts"], {});

    expect(exitCode).toBe(1);
    expect(stderr.trim().split("\n")).toEqual([
      "error: invalid configuration:",
      "  DATABASE_URL: is required",
      "  YOUTUBE_API_KEY: is required",
    ]);
  });

  it("exits with status 0 on SIGTERM", async () => {
    const worker = await startWorker();

    expect(await worker.stop()).toMatchObject({ exitCode: 0, stderr: "" });
  });
});

describe("cli", () => {
  it("prints its help without configuration", async () => {
    const { stdout } = await runProcess(["src/cli.ts", "--help"], {});

    const commandLines = stdout.split("Commands:")[1].trim().split("\n");
    expect(commandLines.map((line) => line.trim().split(" ")[0])).toEqual(
      expect.arrayContaining([
        "creators",
        "videos",
        "mentions",
        "feeds",
        "prices",
        "products",
        "brands",
        "status",
      ]),
    );
  });

  it("resolves a file argument against the directory in which npm was started", async () => {
    const path = writeTemporaryFile("brand,name,category\nAcme,Dew Serum,skincare\n", "feed.csv");

    await runProcess(["src/cli.ts", "feeds", "import", "feed.csv", "--retailer", "Shop"], {
      DATABASE_URL: databaseUrl,
      INIT_CWD: dirname(path),
      npm_lifecycle_event: "cli",
    });

    expect(await db.select().from(products)).toMatchObject([{ name: "Dew Serum" }]);
  });

  it("suggests a migration when the database has no tables", async () => {
    const name = `${inject("templateDatabaseName")}_empty`;
    await createDatabaseIfMissing(name);
    onTestFinished(() => dropDatabase(name));

    const { stderr } = await runProcess(["src/cli.ts", "feeds", "list"], {
      DATABASE_URL: getDatabaseUrl(name),
    });

    expect(stderr).toBe('error: relation "feeds" does not exist; run "npm run db:migrate"\n');
  });

  it("exits with status 1 and the cause of a failure", async () => {
    const result = await runProcess(["src/cli.ts", "feeds", "remove", "Shop"], {
      DATABASE_URL: databaseUrl,
    });

    expect(result).toEqual({
      exitCode: 1,
      stdout: "",
      stderr: 'error: retailer "Shop" has no feed and no offers\n',
    });
  });
});
