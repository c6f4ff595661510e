import { expect, it } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { listCreators } from "../../src/ingestion/creators.js";
import { MS_PER_HOUR } from "../../src/time.js";
import { api } from "../catalog/support.js";
import { createDevice } from "../notifications/fixtures.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createFollow, createProUser } from "../support/factories.js";
import { buildVideo, ingestOneVideo } from "./support.js";

it("puts a mentioned product in Trending", async () => {
  await ingestOneVideo();

  const { body } = await api.get("/products");

  expect(body.items).toMatchObject([{ brand: "Acme", name: "Dew Serum", mentionCount: 1 }]);
});

it("queues one alert for a new video, and none for the backfill", async () => {
  const { runIngestion, channel } = await ingestOneVideo();
  const [creator] = await listCreators(db);
  const user = await createProUser();
  await createDevice(user);
  await createFollow({ user, creator, followedAt: getDaysAgo(2) });
  clock.advance(MS_PER_HOUR);
  channel.videos.push(buildVideo({ id: "new", publishedAt: clock.now() }));

  await runIngestion();
  await runIngestion();

  expect(await db.select().from(notifications)).toMatchObject([{ refId: "new" }]);
});
