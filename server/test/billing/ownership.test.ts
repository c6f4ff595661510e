import { expect, it } from "vitest";
import { storeSubscription } from "../../src/billing/subscriptions.js";
import { users } from "../../src/db/schema/users.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { getProExpiry, getTier, startPlayStore } from "./fixtures.js";
import { createPurchase } from "./play-store-stand-in.js";

it("accepts the same receipt again from its owner", async () => {
  const store = await startPlayStore();
  const user = await createUser();
  await store.postReceipt(user, "token");

  expect((await store.postReceipt(user, "token")).body.tier).toBe("pro");
});

it("refuses a receipt that another account has used", async () => {
  const store = await startPlayStore();
  await store.postReceipt(await createUser(), "token");

  const response = await store.postReceipt(await createUser(), "token");

  expect(response.status).toBe(409);
  expect(response.body.code).toBe("receipt_already_used");
});

it("upgrades one of five accounts that post one receipt at once", async () => {
  const store = await startPlayStore();
  const accounts = await Promise.all(Array.from({ length: 5 }, () => createUser()));

  const responses = await Promise.all(accounts.map((user) => store.postReceipt(user, "token")));

  const tiers = await Promise.all(accounts.map(getTier));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  expect(tiers.sort()).toEqual(["free", "free", "free", "free", "pro"]);
});

it("restores a deleted account's subscription to a new account", async () => {
  const purchaser = await createUser();
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: purchaser.id };
  const store = await startPlayStore({ externalAccountIdentifiers });
  await store.postReceipt(purchaser, "token");
  await db.delete(users);

  expect((await store.postReceipt(await createUser(), "token")).body.tier).toBe("pro");
});

it("ignores a purchaser id that is not a user id", async () => {
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: "not-a-uuid" };
  const store = await startPlayStore({ externalAccountIdentifiers });

  expect((await store.postReceipt(await createUser(), "token")).body.tier).toBe("pro");
});

it("sets proExpiresAt from the account's longest subscription", async () => {
  const store = await startPlayStore({ expiryTime: "2028-01-09T12:00:00Z" });
  store.purchases.shorter = createPurchase({ expiryTime: "2027-02-09T12:00:00Z" });
  const user = await createUser();

  await store.postReceipt(user, "token");
  await store.postReceipt(user, "shorter");

  expect(await getProExpiry(user)).toEqual(new Date("2028-01-09T12:00:00Z"));
});

it("does not let an earlier reply that arrives late undo a refund", async () => {
  const user = await createUser();
  const key = { store: "play_store", purchaseId: "token" };
  const active = { ...key, expiresAt: new Date("2027-02-09"), checkedAt: getDaysAgo(1) };
  await storeSubscription(db, active, user.id);
  await storeSubscription(db, { ...key, expiresAt: null, checkedAt: clock.now() });

  await storeSubscription(db, active);

  expect(await getTier(user)).toBe("free");
});

it("refuses an account's 61st receipt within ten minutes", async () => {
  const store = await startPlayStore();
  const user = await createUser();
  await Promise.all(Array.from({ length: 60 }, () => store.postReceipt(user, "unknown")));

  expect((await store.postReceipt(user, "unknown")).body.code).toBe("rate_limited");
});
