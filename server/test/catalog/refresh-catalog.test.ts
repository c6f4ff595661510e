import { eq, sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { mentions } from "../../src/db/schema/mentions.js";
import * as statsTables from "../../src/db/schema/stats.js";
import { creators } from "../../src/db/schema/videos.js";
import { MS_PER_DAY } from "../../src/time.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createMention } from "../support/factories.js";
import { api, createMany, createMentionedProduct, getRefreshed } from "./support.js";

/** PostgreSQL changes a row's `xmin` whenever it writes the row. */
async function listRowVersions() {
  const queries = Object.values(statsTables).map((table) =>
    db.select({ xmin: sql`xmin` }).from(table),
  );
  return (await Promise.all(queries)).flat();
}

it("writes no row when only time has passed", async () => {
  await createMentionedProduct();
  await refreshCatalog(db, clock.now());
  const expectedVersions = await listRowVersions();
  clock.advance(MS_PER_DAY);

  await refreshCatalog(db, clock.now());

  expect(await listRowVersions()).toEqual(expectedVersions);
});

it("stops counting a mention that was rejected", async () => {
  const product = await createMentionedProduct();
  const mention = await createMention({ product });
  await refreshCatalog(db, clock.now());
  await db.update(mentions).set({ reviewStatus: "rejected" }).where(eq(mentions.id, mention.id));

  const detail = await getRefreshed(`/products/${product.id}`);

  expect(detail).toMatchObject({ creatorCount: 1, mentionCount: 1, loveScore: 4 });
});

it("stops scoring a mention that left the window", async () => {
  await createMentionedProduct({}, [{}, { publishedAt: getDaysAgo(30) }]);
  await refreshCatalog(db, clock.now());
  clock.advance(1);

  const page = await getRefreshed("/products");

  expect(page.items).toMatchObject([{ creatorCount: 1, mentionCount: 1 }]);
});

it("picks up a creator's new avatar", async () => {
  await createMentionedProduct();
  await refreshCatalog(db, clock.now());
  await db.update(creators).set({ avatarUrl: "new.jpg" });

  const page = await getRefreshed("/products");

  expect(page.items).toMatchObject([{ creatorAvatarUrls: ["new.jpg"] }]);
});

it("deletes every row derived from a removed creator", async () => {
  await createMentionedProduct();
  await refreshCatalog(db, clock.now());
  await db.delete(creators);

  await refreshCatalog(db, clock.now());

  expect(await listRowVersions()).toEqual([]);
});

it("counts each mention once when refreshes run concurrently", async () => {
  await createMentionedProduct({}, [{}, {}]);

  await createMany(4, () => refreshCatalog(db, clock.now()));

  const response = await api.get("/products");
  expect(response.body.items).toMatchObject([{ mentionCount: 2 }]);
});
