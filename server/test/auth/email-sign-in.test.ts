import { compareSync } from "bcryptjs";
import { describe, expect, it, vi } from "vitest";
import { emailCodes } from "../../src/db/schema/auth.js";
import { users } from "../../src/db/schema/users.js";
import { AppError } from "../../src/errors.js";
import { MS_PER_MINUTE } from "../../src/time.js";
import { clock, db } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { getSortedStatuses, sendConcurrentRequests } from "../support/requests.js";
import {
  api,
  codeHasher,
  EMAIL,
  getWrongCode,
  mailer,
  requestCode,
  startSignIn,
  verifyCode,
} from "./auth-api.js";

describe("POST /auth/email/start", () => {
  it("sends a 6-digit code to the trimmed, lower-cased address", async () => {
    await startSignIn(" Ada@Example.COM ");

    expect(mailer.sendMail.mock.lastCall[0]).toMatchObject({
      to: "ada@example.com",
      subject: expect.stringMatching(/^\d{6} /),
    });
  });

  it("stores the code as a bcrypt hash", async () => {
    const code = await requestCode();

    const [{ codeHash }] = await db.select().from(emailCodes);
    expect(compareSync(code, codeHash)).toBe(true);
  });

  it("creates no account", async () => {
    await requestCode();

    expect(await db.$count(users)).toBe(0);
  });

  it("replies alike whether or not the account exists", async () => {
    const user = await createUser();

    const responses = [await startSignIn(user.email), await startSignIn("nobody@example.com")];

    expect(getSortedStatuses(responses)).toEqual([204, 204]);
  });

  it.each([
    "",
    "ada",
    "ada@example.com, eve@example.com",
    "ada@example.com\r\nBcc: eve@example.com",
    "a\0@example.com",
  ])("rejects the address %j", async (email) => {
    const response = await startSignIn(email);

    expect(response.body.code).toBe("invalid_request");
  });

  it("sends at most 5 codes an hour to one address, whichever client asks", async () => {
    const responses = await sendConcurrentRequests(7, (index) => {
      return startSignIn().set("X-Forwarded-For", `192.0.2.${index}`);
    });

    expect(getSortedStatuses(responses)).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  it("sends at most 30 codes an hour for one client", async () => {
    await sendConcurrentRequests(32, (index) => startSignIn(`user${index}@example.com`));

    expect(mailer.sendMail).toHaveBeenCalledTimes(30);
  });

  it("keeps the previous code valid when a resend fails", async () => {
    const code = await requestCode();
    mailer.sendMail.mockRejectedValue(new AppError("service_unavailable", "mail server is down"));

    await startSignIn().expect(503);

    expect((await verifyCode(code)).status).toBe(200);
  });
});

describe("POST /auth/email/verify", () => {
  it("creates a free account at the first sign-in", async () => {
    const response = await verifyCode(await requestCode());

    expect(response.body).toMatchObject({ isNewUser: true, user: { email: EMAIL, tier: "free" } });
  });

  it("signs in to an existing account", async () => {
    const user = await createUser({ email: EMAIL });

    const response = await verifyCode(await requestCode());

    expect(response.body).toMatchObject({ isNewUser: false, user: { id: user.id } });
  });

  it("issues an access token for the account", async () => {
    const { body } = await verifyCode(await requestCode());

    const response = await api.get("/me").auth(body.accessToken, { type: "bearer" });

    expect(response.body.email).toBe(EMAIL);
  });

  it("rejects a wrong code", async () => {
    const response = await verifyCode(getWrongCode(await requestCode()));

    expect([response.status, response.body.code]).toEqual([400, "invalid_code"]);
  });

  it("rejects the code of another address", async () => {
    const response = await verifyCode(await requestCode(), "eve@example.com");

    expect(response.body.code).toBe("invalid_code");
  });

  it.each([
    [10 * MS_PER_MINUTE - 1, 200],
    [10 * MS_PER_MINUTE, 400],
  ])("replies to a code aged %i ms with status %i", async (ageMs, expectedStatus) => {
    const code = await requestCode();
    clock.advance(ageMs);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it("accepts a code once among concurrent requests", async () => {
    const code = await requestCode();

    const responses = await sendConcurrentRequests(3, () => verifyCode(code));

    expect(getSortedStatuses(responses)).toEqual([200, 400, 400]);
  });

  it("rejects a code that a resend replaced", async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await verifyCode(firstCode)).body.code).toBe("invalid_code");
  });

  it("limits a client to 150 attempts an hour", async () => {
    await sendConcurrentRequests(150, () => verifyCode("123456").expect(400));

    expect((await verifyCode("123456")).status).toBe(429);
  });
});

describe("attempt limit", () => {
  async function requestCodeAndFail(attemptCount) {
    const code = await requestCode();
    await sendConcurrentRequests(attemptCount, () => verifyCode(getWrongCode(code)));
    return code;
  }

  it("accepts the code after four wrong attempts", async () => {
    const code = await requestCodeAndFail(4);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it("locks the code after five wrong attempts", async () => {
    const code = await requestCodeAndFail(5);

    expect((await verifyCode(code)).body.code).toBe("invalid_code");
  });

  it("compares only five of 30 concurrent attempts", async () => {
    const compareCode = vi.spyOn(codeHasher, "compareCode");

    await requestCodeAndFail(30);

    expect(compareCode).toHaveBeenCalledTimes(5);
  });

  it("accepts a new code after a lock", async () => {
    await requestCodeAndFail(5);

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });
});
