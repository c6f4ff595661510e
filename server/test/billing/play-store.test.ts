import { describe, expect, it, vi } from "vitest";
import { MS_PER_HOUR } from "../../src/time.js";
import { clock } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { getProExpiry, getTier, startPlayStore, STORE_FAULTS } from "./fixtures.js";
import { createPurchase } from "./play-store-stand-in.js";

async function postAsNewUser(store, token = "token") {
  return store.postReceipt(await createUser(), token);
}

describe("subscription state", () => {
  it.each(["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])("grants Pro for %s", async (state) => {
    const response = await postAsNewUser(await startPlayStore({ state }));

    expect(response.body).toMatchObject({ tier: "pro", proExpiresAt: "2027-02-09T12:00:00.000Z" });
  });

  it.each(["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"])("refuses %s", async (state) => {
    const response = await postAsNewUser(await startPlayStore({ state }));

    expect(response.body.code).toBe("subscription_inactive");
  });

  it("refuses CANCELED after its expiry", async () => {
    const store = await startPlayStore({ state: "CANCELED", expiryTime: "2027-01-09T12:00:00Z" });

    expect((await postAsNewUser(store)).body.code).toBe("subscription_inactive");
  });

  it("does not make the buyer of an unpaid purchase a lapsed subscriber", async () => {
    const store = await startPlayStore({ state: "PENDING" });
    const user = await createUser();

    await store.postReceipt(user, "token");

    expect(await getProExpiry(user)).toBeNull();
  });

  it("uses the running plan's expiry during a deferred change of plan", async () => {
    const store = await startPlayStore();
    store.purchases.token.lineItems.unshift({ productId: "dewly_pro_annual" });

    expect((await postAsNewUser(store)).body.proExpiresAt).toBe("2027-02-09T12:00:00.000Z");
  });
});

describe("invalid receipts", () => {
  it.each([400, 404, 410])("refuses a token for which Google replies %i", async (status) => {
    const store = await startPlayStore();
    store.faults.GET = (response) => response.sendStatus(status);

    expect((await postAsNewUser(store)).body.code).toBe("receipt_invalid");
  });

  it("refuses a product other than Dewly Pro", async () => {
    const store = await startPlayStore();
    store.purchases.token.lineItems[0].productId = "other_monthly";

    expect((await postAsNewUser(store)).body.code).toBe("receipt_invalid");
  });

  it.each(["..", "token?a", "token#a", "a/../token", "t%6Fken"])(
    "refuses %s without a request",
    async (token) => {
      const store = await startPlayStore();
      store.faults.GET = vi.fn((response) => response.sendStatus(400));

      expect((await postAsNewUser(store, token)).body.code).toBe("receipt_invalid");
      expect(store.faults.GET).not.toHaveBeenCalled();
    },
  );
});

describe("acknowledgement", () => {
  it("follows a grant", async () => {
    const store = await startPlayStore();

    await postAsNewUser(store);

    expect(store.purchases.token.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  });

  it("is not sent for an unpaid purchase", async () => {
    const store = await startPlayStore({ state: "PENDING" });

    await postAsNewUser(store);

    expect(store.purchases.token.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_PENDING");
  });

  it("does not withhold Pro when it fails", async () => {
    const store = await startPlayStore();
    store.faults.POST = (response) => response.sendStatus(503);

    expect((await postAsNewUser(store)).body.tier).toBe("pro");
  });

  it("is retried by the next recheck after a 503, without the app", async () => {
    const store = await startPlayStore();
    store.faults.POST = (response) => response.sendStatus(503);
    await postAsNewUser(store);
    delete store.faults.POST;
    clock.advance(MS_PER_HOUR);

    await store.runRecheck();

    expect(store.purchases.token.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  });
});

describe("linkedPurchaseToken", () => {
  it("ends the replaced purchase", async () => {
    const store = await startPlayStore({ expiryTime: "2028-01-09T12:00:00Z" });
    const user = await createUser();
    await store.postReceipt(user, "token");
    store.purchases.next = createPurchase({ linkedPurchaseToken: "token" });

    await store.postReceipt(user, "next");

    expect(await getProExpiry(user)).toEqual(new Date("2027-02-09T12:00:00Z"));
  });

  it("keeps the replaced token from upgrading a second account", async () => {
    const store = await startPlayStore();
    store.purchases.next = createPurchase({ linkedPurchaseToken: "token" });
    await postAsNewUser(store, "next");
    const secondUser = await createUser();

    await store.postReceipt(secondUser, "token");

    expect(await getTier(secondUser)).toBe("free");
  });
});

describe("an unavailable store", () => {
  it.each(STORE_FAULTS)("is reported when the API %s", async (_description, replyWithFault) => {
    const store = await startPlayStore();
    store.faults.GET = replyWithFault;

    expect((await postAsNewUser(store)).body.code).toBe("service_unavailable");
  });

  it("is reported when the response never ends", async () => {
    const store = await startPlayStore({ timeoutMs: 300 });
    store.faults.GET = (response) => response.write("{");

    expect((await postAsNewUser(store)).body.code).toBe("service_unavailable");
  });
});
