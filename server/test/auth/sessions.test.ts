import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { startSession } from "../../src/auth/sessions.js";
import { readRefreshToken } from "../../src/auth/tokens.js";
import { sessions } from "../../src/db/schema/auth.js";
import { devices } from "../../src/db/schema/notifications.js";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../src/time.js";
import { JWT_SECRET } from "../support/api.js";
import { clock, db } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { getSortedStatuses, sendConcurrentRequests } from "../support/requests.js";
import { api } from "./auth-api.js";

async function createTokens({ user, secret = JWT_SECRET } = {}) {
  return startSession(db, secret, (user ?? (await createUser())).id, clock.now());
}

function postRefresh({ refreshToken }) {
  return api.post("/auth/refresh").send({ refreshToken });
}

async function rotateTokens(tokens) {
  return (await postRefresh(tokens).expect(200)).body;
}

function postSignOut({ refreshToken }) {
  return api.post("/auth/sign-out").send({ refreshToken });
}

async function getAccessStatus({ accessToken }) {
  return (await api.get("/me").auth(accessToken, { type: "bearer" })).status;
}

describe("access token", () => {
  it("expires after 15 minutes", async () => {
    const tokens = await createTokens();
    clock.advance(15 * MS_PER_MINUTE);

    expect(await getAccessStatus(tokens)).toBe(401);
  });

  it("cannot be replaced by a refresh token", async () => {
    const { refreshToken } = await createTokens();

    expect(await getAccessStatus({ accessToken: refreshToken })).toBe(401);
  });
});

describe("POST /auth/refresh", () => {
  it("replaces an expired access token", async () => {
    const tokens = await createTokens();
    clock.advance(MS_PER_DAY);

    expect(await getAccessStatus(await rotateTokens(tokens))).toBe(200);
  });

  it("accepts a token again after a lost reply", async () => {
    const tokens = await createTokens();
    await rotateTokens(tokens);
    clock.advance(MS_PER_DAY);

    expect((await postRefresh(tokens)).status).toBe(200);
  });

  it("accepts the successor from each of several concurrent refreshes", async () => {
    const tokens = await createTokens();
    const successors = await sendConcurrentRequests(3, () => rotateTokens(tokens));

    const responses = await Promise.all(successors.map(postRefresh));

    expect(getSortedStatuses(responses)).toEqual([200, 200, 200]);
  });

  it("revokes the session when a token is used after its successor", async () => {
    const firstTokens = await createTokens();
    const thirdTokens = await rotateTokens(await rotateTokens(firstTokens));

    await postRefresh(firstTokens).expect(401);

    expect((await postRefresh(thirdTokens)).status).toBe(401);
    expect(await getAccessStatus(thirdTokens)).toBe(401);
  });

  it("extends the session to 90 days from the refresh", async () => {
    const tokens = await createTokens();
    clock.advance(10 * MS_PER_DAY);

    await rotateTokens(tokens);

    const [session] = await db.select().from(sessions);
    expect(session.expiresAt).toEqual(new Date("2027-04-19T12:00:00Z"));
  });

  it("rejects a token that was unused for 90 days", async () => {
    const tokens = await createTokens();
    clock.advance(90 * MS_PER_DAY);

    expect((await postRefresh(tokens)).status).toBe(401);
  });

  it("rejects an access token", async () => {
    const { accessToken } = await createTokens();

    expect((await postRefresh({ refreshToken: accessToken })).status).toBe(401);
  });

  it("rejects a token signed with another secret", async () => {
    const tokens = await createTokens({ secret: new Uint8Array(32).fill(1) });

    expect((await postRefresh(tokens)).status).toBe(401);
  });
});

describe("POST /auth/sign-out", () => {
  it("invalidates both tokens at once", async () => {
    const tokens = await createTokens();

    await postSignOut(tokens);

    expect(await getAccessStatus(tokens)).toBe(401);
    expect((await postRefresh(tokens)).status).toBe(401);
  });

  it("keeps the user's other devices signed in", async () => {
    const user = await createUser();
    const tabletTokens = await createTokens({ user });

    await postSignOut(await createTokens({ user }));

    expect(await getAccessStatus(tabletTokens)).toBe(200);
  });

  it("removes the device's push token", async () => {
    const tokens = await createTokens();
    const [{ id: sessionId, userId }] = await db.select().from(sessions);
    await db
      .insert(devices)
      .values({ token: "ab12", sessionId, userId, platform: "ios", registeredAt: clock.now() });

    await postSignOut(tokens);

    expect(await db.$count(devices)).toBe(0);
  });

  it("succeeds a second time", async () => {
    const tokens = await createTokens();
    await postSignOut(tokens);

    expect((await postSignOut(tokens)).status).toBe(204);
  });
});

describe("readRefreshToken", () => {
  it("returns undefined for a token with any segment replaced", async () => {
    const segments = (await createTokens()).refreshToken.split(".");

    await fc.assert(
      fc.asyncProperty(fc.nat(2), fc.string({ unit: "binary" }), async (index, segment) => {
        const token = segments.with(index, segment).join(".");
        expect(await readRefreshToken(JWT_SECRET, token, clock.now())).toBeUndefined();
      }),
    );
  });
});
