import { beforeEach, expect, it } from "vitest";
import { deleteExpiredAuthRows } from "../../src/auth/cleanup.js";
import { emailCodes, passkeyChallenges, sessions } from "../../src/db/schema/auth.js";
import { rateLimits } from "../../src/db/schema/rate-limits.js";
import { db } from "../support/context.js";
import { createUser } from "../support/factories.js";

const expiresAt = new Date("2027-01-10T00:00:00Z");

function countRows() {
  const tables = [sessions, emailCodes, passkeyChallenges, rateLimits];
  return Promise.all(tables.map((table) => db.$count(table)));
}

beforeEach(async () => {
  const { id: userId, email } = await createUser();
  await db.insert(sessions).values({ userId, expiresAt });
  await db
    .insert(emailCodes)
    .values({ email, purpose: "sign_in", codeHash: "hash", attemptCount: 0, expiresAt });
  await db.insert(passkeyChallenges).values({ challenge: "abcd", expiresAt });
  await db.insert(rateLimits).values({ key: "client", expire: expiresAt.getTime() });
});

it("deletes expired sessions, codes, challenges and rate limit counters", async () => {
  await deleteExpiredAuthRows(db, new Date("2027-01-10T00:00:00Z"));

  expect(await countRows()).toEqual([0, 0, 0, 0]);
});

it("keeps rows that have not expired", async () => {
  await deleteExpiredAuthRows(db, new Date("2027-01-09T23:59:59Z"));

  expect(await countRows()).toEqual([1, 1, 1, 1]);
});
