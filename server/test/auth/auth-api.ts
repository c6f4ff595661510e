import { afterAll, beforeEach, vi } from "vitest";
import { createAccountHandlers } from "../../src/account/handlers.js";
import { createCodeHasher } from "../../src/auth/code-hasher.js";
import { createAuthHandlers } from "../../src/auth/handlers.js";
import { createTestApi, JWT_SECRET } from "../support/api.js";
import { context } from "../support/context.js";

export const EMAIL = "ada@example.com";
export const mailer = { sendMail: vi.fn() };
export const codeHasher = createCodeHasher();

export const api = createTestApi(
  [
    ...createAuthHandlers(context, { jwtSecret: JWT_SECRET, mailer, codeHasher }),
    ...createAccountHandlers(context),
  ],
  { config: { trustedProxyCount: 1 } },
);

beforeEach(() => {
  mailer.sendMail.mockReset();
});

afterAll(() => codeHasher.close());

export function getLastCode() {
  const [message] = mailer.sendMail.mock.lastCall;
  return message.subject.slice(0, 6);
}

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function startSignIn(email = EMAIL) {
  return api.post("/auth/email/start").send({ email });
}

export async function requestCode(email = EMAIL) {
  await startSignIn(email).expect(204);
  return getLastCode();
}

export function verifyCode(code, email = EMAIL) {
  return api.post("/auth/email/verify").send({ email, code });
}
