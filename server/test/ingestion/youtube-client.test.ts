import { inspect } from "node:util";
import { describe, expect, it } from "vitest";
import { QuotaExceededError } from "../../src/ingestion/video-platform.js";
import {
  API_KEY,
  buildChannel,
  buildVideo,
  replyWithError,
  replyWithJson,
  startYouTube,
} from "./support.js";

const MINIMAL_ITEM = { id: "a", snippet: { title: "Hi", publishedAt: "2027-01-02T03:04:05Z" } };

async function getVideosWithReply(handler, options) {
  const youtube = await startYouTube([], options);
  youtube.overrides.set("/videos", handler);
  const result = await youtube.platform.getVideos(["a", "b"]).catch((error) => error);
  return { result, requestCount: youtube.requests.length };
}

describe("replies", () => {
  it("reads a hidden subscriber count as null", async () => {
    const { platform } = await startYouTube([buildChannel([], { subscriberCount: undefined })]);

    const channels = await platform.getChannels(["UC-amara"]);

    expect(channels.get("UC-amara").subscriberCount).toBeNull();
  });

  it("reads playlistNotFound as no uploads", async () => {
    const { platform } = await startYouTube();

    expect(await platform.listUploads("UU-amara")).toEqual({ uploads: [] });
  });

  it("fails on a 404 for any other reason", async () => {
    const { platform, overrides } = await startYouTube();
    overrides.set("/playlistItems", (_request, response) => response.sendStatus(404));

    await expect(platform.listUploads("UU-amara")).rejects.toThrow("HTTP 404");
  });

  it("accepts a video that has only an id, a title and a date", async () => {
    const { result } = await getVideosWithReply(replyWithJson({ items: [MINIMAL_ITEM] }));

    expect(result.get("a")).toEqual({
      id: "a",
      isPublic: true,
      isLiveOrUpcoming: false,
      details: {
        title: "Hi",
        description: "",
        publishedAt: new Date("2027-01-02T03:04:05Z"),
        thumbnailUrl: null,
        hasPaidPromotion: false,
        isEmbeddable: true,
      },
    });
  });

  it.each([
    [
      { default: { url: "https://i.example/s" }, high: { url: "https://i.example/l" } },
      "https://i.example/l",
    ],
    [{ high: { url: "javascript:alert(1)" } }, null],
  ])("reads the thumbnails %j as %s", async (thumbnails, expectedUrl) => {
    const item = { ...MINIMAL_ITEM, snippet: { ...MINIMAL_ITEM.snippet, thumbnails } };

    const { result } = await getVideosWithReply(replyWithJson({ items: [item] }));

    expect(result.get("a").details.thumbnailUrl).toBe(expectedUrl);
  });

  it.each([{ isEmbeddable: false }, { isMadeForKids: true }])(
    "does not embed a video with %j",
    async (values) => {
      const { platform } = await startYouTube([buildChannel([buildVideo(values)])]);

      const videos = await platform.getVideos(["routine"]);

      expect(videos.get("routine").details.isEmbeddable).toBe(false);
    },
  );

  it("returns an error for a malformed video, and the other videos", async () => {
    const items = [MINIMAL_ITEM, { id: "b", snippet: { title: "Hi", publishedAt: "soon" } }];

    const { result } = await getVideosWithReply(replyWithJson({ items }));

    expect(result.get("a").id).toBe("a");
    expect(result.get("b").message).toMatch(/^malformed YouTube reply: snippet.publishedAt/);
  });

  it.each(["{}", "[]", "null", "", "<html>", '{"items":7}', '{"items":[{}]}'])(
    "rejects the body %j",
    async (body) => {
      const { result } = await getVideosWithReply((_request, response) => response.send(body));

      expect(result.message).toMatch(/malformed YouTube reply|the reply is not JSON/);
    },
  );
});

describe("failed requests", () => {
  it("returns the result of a retry", async () => {
    const { platform, overrides } = await startYouTube([buildChannel([buildVideo()])]);
    overrides.set("/videos", (_request, response) => {
      overrides.clear();
      response.sendStatus(503);
    });

    expect((await platform.getVideos(["routine"])).has("routine")).toBe(true);
  });

  it.each([
    [500, "backendError", 3],
    [429, "tooManyRequests", 3],
    [403, "rateLimitExceeded", 3],
    [403, "forbidden", 1],
    [403, "quotaExceeded", 1],
    [400, "keyInvalid", 1],
  ])("answers %i %s with %i attempts", async (status, reason, expectedCount) => {
    const { requestCount } = await getVideosWithReply(replyWithError(status, reason));

    expect(requestCount).toBe(expectedCount);
  });

  it("reports an exceeded quota with its own error type", async () => {
    const { result } = await getVideosWithReply(replyWithError(403, "quotaExceeded"));

    expect(result).toBeInstanceOf(QuotaExceededError);
  });

  it("times out on a body that never ends", async () => {
    const { result } = await getVideosWithReply((_request, response) => response.write("{"), {
      timeoutMs: 50,
    });

    expect(result.message).toBe("YouTube videos request failed: timeout");
  });

  it.each([
    ["an error that quotes the key", replyWithError(400, "keyInvalid", `bad key ${API_KEY}`)],
    ["a closed connection", (request) => request.socket.destroy()],
    ["no reply", () => {}],
    ["a page that echoes the key", (request, response) => response.send(request.query.key)],
  ])("keeps the API key out of the error after %s", async (_name, handler) => {
    const { result } = await getVideosWithReply(handler, { timeoutMs: 200 });

    expect(result).toBeInstanceOf(Error);
    expect(inspect(result, { depth: null })).not.toContain(API_KEY);
  });
});
