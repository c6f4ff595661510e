import { describe, expect, it } from "vitest";
import { users } from "../../src/db/schema/users.js";
import { AppError } from "../../src/errors.js";
import {
  EMAIL,
  getLastCode,
  getWrongCode,
  mailer,
  requestCode,
  startSignIn,
  verifyCode,
} from "../auth/auth-api.js";
import { db } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { sendConcurrentRequests } from "../support/requests.js";
import { createPagesApi } from "./pages-api.js";

const api = createPagesApi();

function submitEmail(email = EMAIL) {
  return api.post("/delete-account").type("form").send({ email });
}

async function requestDeletionCode() {
  await submitEmail().expect(200);
  return getLastCode();
}

function submitCode(code) {
  return api.post("/delete-account/confirm").type("form").send({ email: EMAIL, code });
}

describe("POST /delete-account", () => {
  it("replies alike whether or not the account exists", async () => {
    const responseWithoutAccount = await submitEmail().expect(200);
    await createUser({ email: EMAIL });

    expect((await submitEmail()).text).toBe(responseWithoutAccount.text);
  });

  it("shows an invalid address again, escaped", async () => {
    const { text } = await submitEmail('"><b>ada').expect(400);

    expect(text).toContain("Enter a valid email address");
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;ada"');
  });

  it("rejects a request without a form", async () => {
    expect((await api.post("/delete-account")).status).toBe(400);
  });

  it("shares the address's hourly limit with sign-in", async () => {
    await sendConcurrentRequests(5, () => startSignIn());

    expect((await submitEmail().expect(429)).text).toContain("Too many requests");
  });

  it("asks for a retry when the mail server is down", async () => {
    mailer.sendMail.mockRejectedValue(new AppError("service_unavailable", "mail server is down"));

    expect((await submitEmail().expect(503)).text).toContain("Please try again");
  });

  it("sends a code that cannot sign in", async () => {
    const response = await verifyCode(await requestDeletionCode());

    expect(response.body.code).toBe("invalid_code");
  });
});

describe("POST /delete-account/confirm", () => {
  it("deletes the account", async () => {
    await createUser({ email: EMAIL });

    const { text } = await submitCode(await requestDeletionCode());

    expect(text).toContain("Your account is deleted");
    expect(await db.$count(users)).toBe(0);
  });

  it("keeps the account when the code is wrong", async () => {
    await createUser({ email: EMAIL });

    const { text } = await submitCode(getWrongCode(await requestDeletionCode()));

    expect(text).toContain("Code not valid");
    expect(await db.$count(users)).toBe(1);
  });

  it("rejects a sign-in code", async () => {
    expect((await submitCode(await requestCode())).text).toContain("Code not valid");
  });

  it("tells the address's owner when there is no account", async () => {
    expect((await submitCode(await requestDeletionCode())).text).toContain("No account to delete");
  });
});
