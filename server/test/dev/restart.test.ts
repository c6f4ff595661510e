import { expect, it } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { MS_PER_DAY } from "../../src/time.js";
import { api, db, getProduct, restartServer, server, signIn } from "./demo-server.js";

const { client } = await signIn("pro@dewly.test");
const { id: productId } = await getProduct("Butter Lip Balm");
await client.put(`/me/saved/${productId}`).expect(200);
await restartServer(45 * MS_PER_DAY);

it("keeps saves and follows", async () => {
  const { listItems } = await signIn("pro@dewly.test");

  expect(await listItems("/me/saved")).toHaveLength(13);
  expect(await listItems("/me/follows")).toHaveLength(5);
});

it("queues no alert for the videos and prices that it moves", async () => {
  expect(await db.$count(notifications)).toBe(0);
});

it("moves mentions and prices to the new date", async () => {
  const { body } = await api.get("/products");

  expect(body.items[0]).toMatchObject({
    name: "Cloud Water Cream",
    mentionCount: 14,
    priceDropPercent: 15,
  });
});

it("moves images and links to the new address", async () => {
  const { imageUrls, creatorAvatarUrls, offers, mentions } = await getProduct("Cloud Water Cream");

  const urls = [
    ...imageUrls,
    ...creatorAvatarUrls,
    ...offers.map((offer) => offer.url),
    ...mentions.map((mention) => mention.video.thumbnailUrl),
  ];

  expect(new Set(urls.map((url) => new URL(url).origin))).toEqual(
    new Set([server.standInUrls.publicUrl]),
  );
});
