import { describe, expect, it } from "vitest";
import { MS_PER_MINUTE } from "../../src/time.js";
import { clock } from "../support/context.js";
import { api, createRequest, routes, sendRequest, signIn } from "./whole-app.js";

describe("routing", () => {
  it("names the method and path of a request that matches no route", async () => {
    const response = await api.get("/unknown");

    expect(response.body).toEqual({ code: "not_found", message: "no route matches GET /unknown" });
  });

  it.each(routes)("mounts $name", async (route) => {
    const response = await sendRequest(await createRequest(route));

    expect(response.text).not.toContain("no route matches");
  });

  it.each(["/terms", "/privacy", "/delete-account"])("serves the page %s", async (path) => {
    const response = await api.get(path);

    expect(response).toMatchObject({ status: 200, type: "text/html" });
  });

  it("allows no cross-origin request", async () => {
    const response = await api.get("/health").set("Origin", "http://localhost:8081");

    expect(response.headers).not.toHaveProperty("access-control-allow-origin");
  });

  it("keeps an idle connection open for 75 seconds", async () => {
    const response = await api.get("/health").set("Connection", "keep-alive");

    expect(response.headers["keep-alive"]).toBe("timeout=75");
  });

  it("requires a session for every route under /me", () => {
    const guestRoutes = routes.filter((route) => !route.requiresSession);

    expect(guestRoutes.filter(({ path }) => path.split("/")[1] === "me")).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.requiresSession))("$name", (route) => {
  const UNAUTHORIZED = { status: 401, body: { code: "unauthorized" } };

  it("rejects a request without a token", async () => {
    const request = await createRequest(route);

    expect(await sendRequest({ ...request, token: undefined })).toMatchObject(UNAUTHORIZED);
  });

  it("rejects an expired token", async () => {
    const request = await createRequest(route);
    clock.advance(15 * MS_PER_MINUTE);

    expect(await sendRequest(request)).toMatchObject(UNAUTHORIZED);
  });

  it("rejects a refresh token", async () => {
    const request = await createRequest(route);
    const { refreshToken } = await signIn();

    expect(await sendRequest({ ...request, token: refreshToken })).toMatchObject(UNAUTHORIZED);
  });

  it("rejects the token of a deleted user", async () => {
    const request = await createRequest(route);
    await api.delete("/me").auth(request.token, { type: "bearer" }).expect(204);

    expect(await sendRequest(request)).toMatchObject(UNAUTHORIZED);
  });
});
