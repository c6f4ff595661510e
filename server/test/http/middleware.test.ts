import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import { createHealthHandlers } from "../../src/health/handlers.js";
import { handleRoute } from "../../src/http/route.js";
import { createTestApi } from "../support/api.js";
import { context, db } from "../support/context.js";
import { createRecordingLogger } from "../support/recording-logger.js";

const echoSchema = z.object({ text: z.string() });
const echoHandler = handleRoute(
  { method: "post", path: "/echo", summary: "Echo", body: echoSchema, response: echoSchema },
  async ({ body }) => body,
);
const failingHandler = handleRoute({ method: "get", path: "/fail", summary: "Fail" }, async () => {
  await db.execute(sql`select * from missing_table where email = ${"ada@example.com"}`);
});
const handlers = [...createHealthHandlers(context), echoHandler, failingHandler];

describe("responses", () => {
  const api = createTestApi(handlers);

  it("reports a reachable database as healthy", async () => {
    const response = await api.get("/health");

    expect(response.body).toEqual({ status: "ok" });
  });

  it("sets security headers", async () => {
    const response = await api.get("/health");

    expect(response.headers["x-content-type-options"]).toBe("nosniff");
  });

  it.each([
    ["https://dewly.example", true],
    ["http://192.0.2.1:4000", false],
  ])("with PUBLIC_URL %s, upgrading insecure requests is %s", async (publicUrl, expected) => {
    const { headers } = await createTestApi(handlers, { config: { publicUrl } }).get("/health");

    expect(headers["content-security-policy"].includes("upgrade-insecure-requests")).toBe(expected);
  });

  it("replies not_found to an unknown path", async () => {
    const response = await api.get("/unknown");

    expect([response.status, response.body.code]).toEqual([404, "not_found"]);
  });

  it("names the invalid field", async () => {
    const response = await api.post("/echo").send({ text: 7 });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain("body.text");
  });

  it("rejects malformed JSON", async () => {
    const response = await api.post("/echo").type("json").send("{");

    expect([response.status, response.body.code]).toEqual([400, "invalid_request"]);
  });

  it("rejects a body over 64 kB", async () => {
    const response = await api.post("/echo").send({ text: "a".repeat(70_000) });

    expect([response.status, response.body.code]).toEqual([413, "payload_too_large"]);
  });

  it("hides the cause of an unexpected error", async () => {
    const response = await api.get("/fail");

    expect(response.body).toEqual({ code: "internal_error", message: "internal server error" });
  });
});

describe("logs", () => {
  it("omits tokens and query strings", async () => {
    const { lines, logger } = createRecordingLogger();

    await createTestApi(handlers, { logger })
      .get("/health?q=secret")
      .auth("secret", { type: "bearer" });

    expect(lines.join()).toContain("/health");
    expect(lines.join()).not.toContain("secret");
  });

  it("omits the parameters of a failed query", async () => {
    const { lines, logger } = createRecordingLogger();

    await createTestApi(handlers, { logger }).get("/fail");

    expect(lines.join()).toContain("missing_table");
    expect(lines.join()).not.toContain("ada@example.com");
  });
});

describe("rate limit", () => {
  async function getSecondResponse(trustedProxyCount, firstAddress, secondAddress) {
    const api = createTestApi(handlers, { config: { rateLimitPerMinute: 1, trustedProxyCount } });
    await api.get("/health").set("X-Forwarded-For", firstAddress);
    return api.get("/health").set("X-Forwarded-For", secondAddress);
  }

  it("tells a client over the limit when to retry", async () => {
    const response = await getSecondResponse(1, "192.0.2.1", "192.0.2.1");

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it("counts clients behind a trusted proxy separately", async () => {
    const response = await getSecondResponse(1, "192.0.2.1", "192.0.2.2");

    expect(response.status).toBe(200);
  });

  it.each([
    ["2001:db8:0:1::1", "2001:db8:0:1::2", 429],
    ["2001:db8:0:1::1", "2001:db8:0:2::1", 200],
    ["::ffff:192.0.2.1", "::ffff:192.0.2.2", 200],
  ])(
    "counts IPv6 clients by network: %s, then %s, gets %i",
    async (first, second, expectedStatus) => {
      const response = await getSecondResponse(1, first, second);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("ignores X-Forwarded-For without a trusted proxy", async () => {
    const response = await getSecondResponse(0, "192.0.2.1", "192.0.2.2");

    expect(response.status).toBe(429);
  });

  it("ignores addresses that the client prepends to X-Forwarded-For", async () => {
    const response = await getSecondResponse(1, "192.0.2.1", "198.51.100.7, 192.0.2.1");

    expect(response.status).toBe(429);
  });
});
