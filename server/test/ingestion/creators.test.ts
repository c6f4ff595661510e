import { expect, it } from "vitest";
import { addCreator, listCreators, removeCreator } from "../../src/ingestion/creators.js";
import { context, db } from "../support/context.js";
import {
  buildChannel,
  buildVideo,
  createSerum,
  listMentions,
  listVideoIds,
  startWithCreators,
  startYouTube,
} from "./support.js";

it("adds a creator with the channel's details", async () => {
  const details = { avatarUrl: "https://i.example/amara.jpg", subscriberCount: 1200 };
  const { platform } = await startYouTube([buildChannel([], details)]);

  const creator = await addCreator(context, platform, "@Amara");

  expect(creator).toMatchObject({ channelId: "UC-amara", name: "Amara", ...details });
});

it("keeps one creator when a channel is added twice", async () => {
  const { platform } = await startYouTube([buildChannel()]);

  await Promise.all(
    ["@amara", "UC-amara"].map((reference) => addCreator(context, platform, reference)),
  );

  expect(await listCreators(db)).toHaveLength(1);
});

it("refuses a handle that YouTube does not know", async () => {
  const { platform } = await startYouTube();

  await expect(addCreator(context, platform, "@nobody")).rejects.toThrow(
    'YouTube has no channel "@nobody"',
  );
});

it("removes only that creator's videos and mentions", async () => {
  await createSerum();
  const mina = buildChannel([buildVideo({ id: "by-mina" })], { id: "UC-mina", handle: "@mina" });
  const { runIngestion } = await startWithCreators([buildChannel([buildVideo()]), mina]);
  await runIngestion();

  await removeCreator(context, "@amara");

  expect(await listVideoIds()).toEqual(["by-mina"]);
  expect(await listMentions()).toMatchObject([{ videoId: "by-mina" }]);
});

it("refuses to remove an unknown creator", async () => {
  await expect(removeCreator(context, "UC-nobody")).rejects.toThrow(
    'no creator matches "UC-nobody"',
  );
});

it("refuses to remove by a handle that two creators have", async () => {
  await startWithCreators([buildChannel(), buildChannel([], { id: "UC-successor" })]);

  await expect(removeCreator(context, "@amara")).rejects.toThrow("use the channel id");
});

it("updates a creator's details at the next ingestion", async () => {
  const channel = buildChannel();
  const { runIngestion } = await startWithCreators([channel]);
  Object.assign(channel, { title: "Amara in Bloom", handle: "@bloom", subscriberCount: 5000 });

  await runIngestion();

  expect(await listCreators(db)).toMatchObject([
    { name: "Amara in Bloom", handle: "@bloom", subscriberCount: 5000 },
  ]);
});

it("sets lastVideoAt to the date of the newest video", async () => {
  const newest = buildVideo({ id: "newest", publishedAt: new Date("2027-01-09T08:00:00Z") });
  const { runIngestion } = await startWithCreators([buildChannel([buildVideo(), newest])]);

  await runIngestion();

  expect(await listCreators(db)).toMatchObject([{ lastVideoAt: new Date("2027-01-09T08:00:00Z") }]);
});
