import { expect, it } from "vitest";
import { follows } from "../../src/db/schema/follows.js";
import { mentions } from "../../src/db/schema/mentions.js";
import { devices } from "../../src/db/schema/notifications.js";
import { users } from "../../src/db/schema/users.js";
import { videos } from "../../src/db/schema/videos.js";
import { deleteOldNotifications } from "../../src/notifications/cleanup.js";
import { queuePostAlerts } from "../../src/notifications/post-alerts.js";
import { MS_PER_DAY, MS_PER_HOUR } from "../../src/time.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import {
  createCreator,
  createFollow,
  createMention,
  createProUser,
  createVideo,
} from "../support/factories.js";
import {
  createDevice,
  listNotificationStatuses,
  runAlertCycle,
  runNextAlertCycle,
  UNAVAILABLE,
} from "./fixtures.js";

async function createFollower(creator, token) {
  const user = await createProUser();
  await createDevice(user, token);
  await createFollow({ user, creator, followedAt: getDaysAgo(10) });
}

/** Creates a video with one mention, by a creator with one follower. */
async function createPost() {
  const creator = await createCreator({ name: "Mira Chen" });
  await createFollower(creator, "phone");
  const video = await createVideo({ creator, title: "Morning routine" });
  await createMention({ video });
  return { creator, video };
}

const EXCLUSIONS = [
  ["Pro has lapsed", () => db.update(users).set({ proExpiresAt: clock.now() })],
  ["the toggle is off", () => db.update(users).set({ notifyCreatorPosts: false })],
  ["the user has unfollowed", () => db.delete(follows)],
  ["the user has no device", () => db.delete(devices)],
  [
    "the video is not newer than the follow",
    () => db.update(follows).set({ followedAt: clock.now() }),
  ],
  ["the video is over 72 hours old", () => clock.advance(72 * MS_PER_HOUR + 1)],
  ["the video is backfill", () => db.update(videos).set({ isBackfill: true })],
  ["the video is unavailable", () => db.update(videos).set({ isAvailable: false })],
  ["no mention is visible", () => db.update(mentions).set({ confidence: 0.69 })],
];

it("sends one push for a video, with its number of visible products", async () => {
  const { video } = await createPost();
  await createMention({ video });
  await createMention({ video, confidence: 0.5 });

  expect(await runAlertCycle()).toMatchObject([
    {
      title: "New from Mira Chen",
      body: "See the 2 products in “Morning routine”",
      data: { type: "creator_post", refId: video.id },
    },
  ]);
});

it("uses the singular for a video with one product", async () => {
  await createPost();

  expect(await runAlertCycle()).toMatchObject([{ body: "See the product in “Morning routine”" }]);
});

it("alerts each follower of the creator, and no one else", async () => {
  const { creator } = await createPost();
  await createFollower(creator, "second-phone");
  await createFollower(await createCreator(), "unrelated-phone");

  const pushes = await runAlertCycle();

  expect(pushes.map(({ token }) => token).sort()).toEqual(["phone", "second-phone"]);
});

it("alerts for a video that is exactly 72 hours old", async () => {
  await createPost();
  clock.advance(72 * MS_PER_HOUR);

  expect(await runAlertCycle()).toHaveLength(1);
});

it("does not alert again when the video gains a mention", async () => {
  const { video } = await createPost();
  await runAlertCycle();
  clock.advance(2 * MS_PER_DAY);
  await createMention({ video });

  expect(await runAlertCycle()).toEqual([]);
});

it("queues one notification when several workers queue at once", async () => {
  await createPost();

  await Promise.all(Array.from({ length: 5 }, () => queuePostAlerts(db, clock.now())));

  expect(await listNotificationStatuses()).toEqual(["queued"]);
});

it.each(EXCLUSIONS)("queues nothing when %s", async (_condition, applyChange) => {
  await createPost();
  await applyChange();

  expect(await queuePostAlerts(db, clock.now())).toBe(0);
});

it("retries a failed push", async () => {
  await createPost();
  await runAlertCycle(() => UNAVAILABLE);

  expect(await runNextAlertCycle()).toHaveLength(1);
});

it.each(EXCLUSIONS)("cancels the retry when %s", async (_condition, applyChange) => {
  await createPost();
  await runAlertCycle(() => UNAVAILABLE);
  await applyChange();

  expect(await runNextAlertCycle()).toEqual([]);
});

it.each([
  [30, ["sent"]],
  [31, []],
])("after %i days, cleanup leaves the notifications %j", async (dayCount, expected) => {
  await createPost();
  await runAlertCycle();
  clock.advance(dayCount * MS_PER_DAY);

  await deleteOldNotifications(db, clock.now());

  expect(await listNotificationStatuses()).toEqual(expected);
});
