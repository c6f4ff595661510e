import { randomBytes, randomUUID } from "node:crypto";
import supertest from "supertest";
import { afterAll, inject } from "vitest";
import { loadDevConfig } from "../../dev/config.js";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "../../dev/databases.js";
import { startDevServer } from "../../dev/dev-server.js";
import { listStoredProducts } from "../../dev/stored-products.js";
import { connectDatabase } from "../../src/db/client.js";
import { createLogger } from "../../src/logger.js";
import { addMilliseconds } from "../../src/time.js";

// Importing this module gives a test file one seeded development server. Seeding is slow, so the
// file's tests share it, and each changes only accounts and products of its own.

const templateName = inject("templateDatabaseName");
const databaseName = `${templateName}_demo_${randomBytes(4).toString("hex")}`;
await createDatabaseIfMissing(databaseName, templateName);

const logger = createLogger({ level: "silent" });
const config = loadDevConfig({
  HOST: "127.0.0.1",
  DEV_HOST: "127.0.0.1",
  PORT: "0",
  TRENDING_CACHE_TTL_MS: "0",
});

export const db = await connectDatabase(getDatabaseUrl(databaseName), logger);
export let server, api, standIn;

async function startServer(clockOffsetMs) {
  const clock = { now: () => addMilliseconds(new Date(), clockOffsetMs) };
  server = await startDevServer({ db, logger, clock }, config, () => {});
  api = supertest(server.apiUrls.loopbackUrl);
  standIn = supertest(server.standInUrls.loopbackUrl);
}

await startServer(0);

afterAll(async () => {
  await server.stop();
  await db.$client.end();
  await dropDatabase(databaseName);
});

export async function restartServer(clockOffsetMs) {
  await server.stop();
  await startServer(clockOffsetMs);
}

export async function getProduct(name) {
  const { id } = (await listStoredProducts(db)).find((product) => product.name === name);
  const response = await api.get(`/products/${id}`).expect(200);
  return response.body;
}

/** Signs in with the code from the mailbox, and registers a device. */
export async function signIn(email = `${randomUUID()}@dewly.test`) {
  await api.post("/auth/email/start").send({ email }).expect(204);
  const mailbox = await standIn.get("/console/mailbox").query({ to: email });
  const [{ code }] = mailbox.body.messages;
  const { body } = await api.post("/auth/email/verify").send({ email, code }).expect(200);

  const client = supertest
    .agent(server.apiUrls.loopbackUrl)
    .auth(body.accessToken, { type: "bearer" });
  const token = randomUUID();
  await client.put("/me/push-token").send({ token, platform: "ios" }).expect(204);
  const receipt = JSON.stringify({
    subscriptionId: randomUUID(),
    productId: "dewly_pro_monthly",
    accountId: body.user.id,
    purchasedAt: new Date(),
  });

  return {
    user: body.user,
    client,
    postReceipt: () => client.post("/me/entitlement").send({ store: "app_store", receipt }),
    listItems: async (path) => (await client.get(path).expect(200)).body.items,
    takePushes: async () => (await standIn.get(`/push/${token}`).expect(200)).body.messages,
  };
}
