import { UnsecuredJWT } from "jose";
import { describe, expect, it } from "vitest";
import { createUser } from "../support/factories.js";
import { startAppStoreStandIn } from "./app-store-stand-in.js";
import { getTier, startAppStore, STORE_FAULTS } from "./fixtures.js";

async function postNewReceipt(store, values) {
  return store.postReceipt(await createUser(), await store.createReceipt(values));
}

describe("subscription status", () => {
  it.each(["Production", "Sandbox"])("grants Pro for a purchase in %s", async (environment) => {
    const response = await postNewReceipt(await startAppStore({ environment }));

    expect(response.body).toMatchObject({ tier: "pro", proExpiresAt: "2027-02-09T12:00:00.000Z" });
  });

  it("asks the sandbox when production replies 401 without JSON", async () => {
    const store = await startAppStore({ environment: "Sandbox" });
    store.faults.Production = (response) => response.status(401).end();

    expect((await postNewReceipt(store)).body.tier).toBe("pro");
  });

  it("takes the expiry from the store, not from the receipt", async () => {
    const response = await postNewReceipt(await startAppStore(), { expiresDate: 0 });

    expect(response.body.proExpiresAt).toBe("2027-02-09T12:00:00.000Z");
  });

  it("grants Pro until the end of a grace period", async () => {
    const store = await startAppStore();
    store.subscription.status = 4;
    store.subscription.renewal.gracePeriodExpiresDate = Date.parse("2027-01-20T00:00:00Z");

    expect((await postNewReceipt(store)).body.proExpiresAt).toBe("2027-01-20T00:00:00.000Z");
  });

  it.each([
    ["expired", 2],
    ["in billing retry", 3],
    ["revoked", 5],
  ])("refuses a subscription that is %s", async (_description, status) => {
    const store = await startAppStore();
    store.subscription.status = status;

    expect((await postNewReceipt(store)).body.code).toBe("subscription_inactive");
  });
});

describe("appAccountToken", () => {
  it("keeps a receipt from upgrading an account other than its purchaser", async () => {
    const store = await startAppStore();
    store.subscription.transaction.appAccountToken = (await createUser()).id.toUpperCase();

    expect((await postNewReceipt(store)).body.code).toBe("receipt_already_used");
  });

  it("moves the subscription when the same Apple Account buys it for another account", async () => {
    const store = await startAppStore();
    const [firstUser, secondUser] = [await createUser(), await createUser()];
    await store.postReceipt(firstUser, await store.createReceipt());
    store.subscription.transaction.appAccountToken = secondUser.id;

    await store.postReceipt(secondUser, await store.createReceipt());

    expect([await getTier(firstUser), await getTier(secondUser)]).toEqual(["free", "pro"]);
  });
});

describe("invalid receipts", () => {
  it.each([
    ["another app", { bundleId: "com.example.other" }],
    ["Xcode's test store", { environment: "Xcode" }],
    ["a transaction that the store does not know", { originalTransactionId: "1" }],
  ])("refuses a receipt of %s", async (_description, values) => {
    const response = await postNewReceipt(await startAppStore(), values);

    expect(response.body.code).toBe("receipt_invalid");
  });

  it("refuses a product other than Dewly Pro", async () => {
    const store = await startAppStore();
    store.subscription.transaction.productId = "other_monthly";

    expect((await postNewReceipt(store)).body.code).toBe("receipt_invalid");
  });

  it("refuses a receipt signed under another root certificate", async () => {
    const store = await startAppStore();
    const otherStore = await startAppStoreStandIn();

    const response = await store.postReceipt(await createUser(), await otherStore.createReceipt());

    expect(response.body.code).toBe("receipt_invalid");
  });

  it("refuses an unsigned receipt that claims the LocalTesting environment", async () => {
    const store = await startAppStore();
    const payload = { ...store.subscription.transaction, environment: "LocalTesting" };

    const response = await store.postReceipt(
      await createUser(),
      new UnsecuredJWT(payload).encode(),
    );

    expect(response.body.code).toBe("receipt_invalid");
  });

  it.each(["2000000123456789", '{"productId":"dewly_pro_annual"}'])(
    "refuses the text %s",
    async (text) => {
      const store = await startAppStore();

      expect((await store.postReceipt(await createUser(), text)).body.code).toBe("receipt_invalid");
    },
  );
});

describe("an unavailable store", () => {
  it.each(STORE_FAULTS)("is reported when the API %s", async (_description, replyWithFault) => {
    const store = await startAppStore();
    store.faults.Production = replyWithFault;

    expect((await postNewReceipt(store)).body.code).toBe("service_unavailable");
  });

  it("is reported for a 404 that Apple marks as retryable", async () => {
    const store = await startAppStore();
    store.faults.Production = (response) => response.status(404).json({ errorCode: 4_040_002 });

    expect((await postNewReceipt(store)).body.code).toBe("service_unavailable");
  });

  it("is reported when the response never ends", async () => {
    const store = await startAppStore({ timeoutMs: 500 });
    store.faults.Production = (response) => response.write("{");

    expect((await postNewReceipt(store)).body.code).toBe("service_unavailable");
  });

  it("is reported when the OCSP responder is down", async () => {
    const store = await startAppStore();
    store.faults.ocsp = (response) => response.sendStatus(503);

    expect((await postNewReceipt(store)).body.code).toBe("service_unavailable");
  });
});
