import { expect, it, vi } from "vitest";
import { recheckSubscriptions } from "../../src/billing/recheck-subscriptions.js";
import { subscriptions } from "../../src/db/schema/billing.js";
import { addMilliseconds, MS_PER_DAY, MS_PER_HOUR } from "../../src/time.js";
import { clock, context, db } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { getProExpiry, getTier, startPlayStore } from "./fixtures.js";
import { createPurchase } from "./play-store-stand-in.js";

async function createSubscriber(values) {
  const store = await startPlayStore(values);
  const user = await createUser();
  await store.postReceipt(user, "token");
  return { store, user };
}

/** Both times are in hours from now. */
async function createSubscription({ expiryHour = 500, checkHour = -24, ...values }) {
  await db.insert(subscriptions).values({
    store: "play_store",
    purchaseId: "token",
    userId: (await createUser()).id,
    expiresAt: addMilliseconds(clock.now(), expiryHour * MS_PER_HOUR),
    checkedAt: addMilliseconds(clock.now(), checkHour * MS_PER_HOUR),
    ...values,
  });
}

async function countRecheckRequests() {
  const getSubscription = vi.fn().mockRejectedValue(new Error("store is down"));
  await recheckSubscriptions(context, { getSubscription });
  return getSubscription.mock.calls.length;
}

it("learns of a renewal", async () => {
  const { store, user } = await createSubscriber({ expiryTime: "2027-01-09T13:00:00Z" });
  store.purchases.token = createPurchase({ expiryTime: "2027-02-09T13:00:00Z" });

  await store.runRecheck();

  expect(await getProExpiry(user)).toEqual(new Date("2027-02-09T13:00:00Z"));
});

it("learns of a refund within a day", async () => {
  const { store, user } = await createSubscriber();
  store.purchases.token = createPurchase({ state: "EXPIRED" });
  clock.advance(MS_PER_DAY);

  await store.runRecheck();

  expect(await getTier(user)).toBe("free");
});

it("keeps the date on which a subscription lapsed", async () => {
  const { store, user } = await createSubscriber({ expiryTime: "2027-01-10T12:00:00Z" });
  store.purchases.token = createPurchase({ state: "ON_HOLD" });
  clock.advance(5 * MS_PER_DAY);

  await store.runRecheck();

  expect(await getProExpiry(user)).toEqual(new Date("2027-01-10T12:00:00Z"));
});

it.each([404, 503])("keeps the paid period when the store replies %i", async (status) => {
  const { store, user } = await createSubscriber();
  store.faults.GET = (response) => response.sendStatus(status);
  clock.advance(MS_PER_DAY);

  await store.runRecheck();

  expect(await getProExpiry(user)).toEqual(new Date("2027-02-09T12:00:00Z"));
});

it.each([
  ["was checked 24 hours ago", { checkHour: -24 }, 1],
  ["was checked 23 hours ago", { checkHour: -23 }, 0],
  ["expires in 3 hours", { checkHour: -1, expiryHour: 3 }, 1],
  ["expired 3 hours ago", { checkHour: -1, expiryHour: -3 }, 1],
  ["expired 59 days ago", { expiryHour: -59 * 24 }, 1],
  ["expired 61 days ago", { expiryHour: -61 * 24 }, 0],
  ["was replaced", { isReplaced: true }, 0],
])("for a subscription that %s (%j), makes %i requests", async (_description, values, expected) => {
  await createSubscription(values);

  expect(await countRecheckRequests()).toBe(expected);
});

it("continues after a subscription's check fails", async () => {
  for (const purchaseId of "abcdef") await createSubscription({ purchaseId });

  expect(await countRecheckRequests()).toBe(6);
});
