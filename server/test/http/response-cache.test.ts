import { describe, expect, it, vi } from "vitest";
import { z } from "zod";
import { cacheResponses } from "../../src/http/response-cache.js";
import { handleRoute } from "../../src/http/route.js";
import { createTestApi } from "../support/api.js";
import { clock } from "../support/context.js";

const textSchema = z.object({ text: z.string() });
const echoRoute = { method: "get", path: "/echo", query: textSchema, response: textSchema };

function createCachedEcho(ttlMs = 2000) {
  const loadBody = vi.fn(async (query) => query);
  const loadCachedBody = cacheResponses(loadBody, { ttlMs, clock });
  const api = createTestApi([handleRoute(echoRoute, ({ query }) => loadCachedBody(query))]);
  return { api, loadBody, loadCachedBody };
}

describe("caching", () => {
  it.each([
    { ttlMs: 2000, elapsedMs: 2000, expectedLoadCount: 1 },
    { ttlMs: 2000, elapsedMs: 2001, expectedLoadCount: 2 },
    { ttlMs: 0, elapsedMs: 0, expectedLoadCount: 2 },
  ])(
    "loads $expectedLoadCount times for requests $elapsedMs ms apart with a TTL of $ttlMs ms",
    async ({ ttlMs, elapsedMs, expectedLoadCount }) => {
      const { api, loadBody } = createCachedEcho(ttlMs);

      await api.get("/echo?text=dew");
      clock.advance(elapsedMs);
      await api.get("/echo?text=dew");

      expect(loadBody).toHaveBeenCalledTimes(expectedLoadCount);
    },
  );

  it("shares one load between concurrent calls", async () => {
    const { loadBody, loadCachedBody } = createCachedEcho();

    await Promise.all([loadCachedBody({ text: "dew" }), loadCachedBody({ text: "dew" })]);

    expect(loadBody).toHaveBeenCalledTimes(1);
  });

  it("caches each query separately", async () => {
    const { api } = createCachedEcho();
    await api.get("/echo?text=dew");

    const response = await api.get("/echo?text=glow");

    expect(response.body).toEqual({ text: "glow" });
  });

  it("does not cache a failure", async () => {
    const { api, loadBody } = createCachedEcho();
    loadBody.mockRejectedValueOnce(new Error("query failed"));
    await api.get("/echo?text=dew").expect(500);

    const response = await api.get("/echo?text=dew");

    expect(response.body).toEqual({ text: "dew" });
  });
});

describe("encoding", () => {
  const text = "é".repeat(1000);

  it.each([
    ["gzip, br", "gzip"],
    ["identity", undefined],
    ["gzip;q=0", undefined],
  ])("answers Accept-Encoding %j with Content-Encoding %j", async (accepted, expectedEncoding) => {
    const { api } = createCachedEcho();

    const response = await api.get("/echo").query({ text }).set("Accept-Encoding", accepted);

    expect(response.headers["content-encoding"]).toBe(expectedEncoding);
    expect(response.headers.vary).toBe("Accept-Encoding");
    expect(response.body).toEqual({ text });
  });
});
