import { describe, expect, it } from "vitest";
import { follows } from "../../src/db/schema/follows.js";
import { createFollowHandlers } from "../../src/follows/handlers.js";
import { createMany, createMentionedProduct, getAllPages, UNKNOWN_ID } from "../catalog/support.js";
import { createAuthHeaders, createTestApi } from "../support/api.js";
import { context, db, getDaysAgo } from "../support/context.js";
import {
  createCreator,
  createFollow,
  createMention,
  createProUser,
  createUser,
  createVideo,
} from "../support/factories.js";

const api = createTestApi(createFollowHandlers(context));

/** Creates a Pro user who has followed one creator since yesterday. */
async function createFollower(userValues) {
  const user = await createProUser(userValues);
  const creator = await createCreator({ name: "Amara" });
  await createFollow({ user, creator, followedAt: getDaysAgo(1) });
  return { user, creator, headers: await createAuthHeaders(user) };
}

async function listFollowedNames(headers) {
  const response = await api.get("/me/follows").set(headers);
  return response.body.items.map((follow) => follow.creator.name);
}

describe("following", () => {
  it("lists a new follow first", async () => {
    const { headers } = await createFollower();
    const creator = await createCreator({ name: "Priya" });

    await api.put(`/me/follows/${creator.id}`).set(headers).expect(204);

    expect(await listFollowedNames(headers)).toEqual(["Priya", "Amara"]);
  });

  it("keeps followedAt when a creator is followed twice", async () => {
    const { creator, headers } = await createFollower();

    await api.put(`/me/follows/${creator.id}`).set(headers).expect(204);

    expect(await db.select().from(follows)).toMatchObject([{ followedAt: getDaysAgo(1) }]);
  });

  it("requires Pro", async () => {
    const headers = await createAuthHeaders(await createUser());
    const creator = await createCreator();

    const response = await api.put(`/me/follows/${creator.id}`).set(headers);

    expect([response.status, response.body.code]).toEqual([403, "pro_required"]);
  });

  it("replies not_found to an unknown creator", async () => {
    const { headers } = await createFollower();

    const response = await api.put(`/me/follows/${UNKNOWN_ID}`).set(headers);

    expect([response.status, response.body.code]).toEqual([404, "not_found"]);
  });

  it("leaves another user's follow on unfollowing", async () => {
    const { creator, headers } = await createFollower();
    const otherHeaders = await createAuthHeaders(await createProUser());

    await api.delete(`/me/follows/${creator.id}`).set(otherHeaders).expect(204);

    expect(await listFollowedNames(headers)).toEqual(["Amara"]);
  });

  it("omits other users' follows from the list", async () => {
    await createFollower();
    const headers = await createAuthHeaders(await createProUser());

    expect(await listFollowedNames(headers)).toEqual([]);
  });
});

describe("a lapsed user", () => {
  const lapsed = { proExpiresAt: getDaysAgo(1) };

  it("can list follows", async () => {
    const { headers } = await createFollower(lapsed);

    expect(await listFollowedNames(headers)).toEqual(["Amara"]);
  });

  it("can unfollow", async () => {
    const { creator, headers } = await createFollower(lapsed);

    await api.delete(`/me/follows/${creator.id}`).set(headers);

    expect(await listFollowedNames(headers)).toEqual([]);
  });

  it("cannot read the feed", async () => {
    const { headers } = await createFollower(lapsed);

    const response = await api.get("/me/feed").set(headers);

    expect([response.status, response.body.code]).toEqual([403, "pro_required"]);
  });
});

describe("GET /me/feed", () => {
  it("omits the videos of creators whom only others follow", async () => {
    const { headers } = await createFollower();
    const { creator } = await createFollower();
    await createMention({ creator });

    const response = await api.get("/me/feed").set(headers);

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it("omits videos without a visible mention", async () => {
    const { creator, headers } = await createFollower();
    await createVideo({ creator });
    await createMention({ creator, confidence: 0.5 });

    const response = await api.get("/me/feed").set(headers);

    expect(response.body.items).toEqual([]);
  });

  it("counts every mention of a video and lists the first 10", async () => {
    const { creator, headers } = await createFollower();
    const video = await createVideo({ creator });
    await createMany(12, (index) => createMention({ video, timestampSec: index }));

    const response = await api.get("/me/feed").set(headers);

    const [{ mentionCount, mentions }] = response.body.items;
    expect(mentionCount).toBe(12);
    expect(mentions.map((mention) => mention.timestampSec)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it("does not flag a product that is sponsored only in another video", async () => {
    const { creator, headers } = await createFollower();
    await createMentionedProduct({}, [{ creator }, { sponsored: true }]);

    const response = await api.get("/me/feed").set(headers);

    expect(response.body.items).toMatchObject([{ mentions: [{ sponsored: false }] }]);
  });

  it("merges the videos of several creators across pages, newest first", async () => {
    const { user, creator, headers } = await createFollower();
    const otherCreator = await createCreator();
    await createFollow({ user, creator: otherCreator });
    const mentions = await createMany(25, (index) => {
      return createMention({
        creator: index % 8 === 7 ? otherCreator : creator,
        publishedAt: getDaysAgo(index),
      });
    });

    const pages = await getAllPages(() => api.get("/me/feed").set(headers));

    const videoIds = pages.flatMap((page) => page.items.map((video) => video.id));
    expect(videoIds).toEqual(mentions.map((mention) => mention.videoId));
  });
});
