import { generateKeyPair } from "jose";
import { describe, expect, it } from "vitest";
import { createUser } from "../support/factories.js";
import { startAppStoreStandIn } from "./app-store-stand-in.js";
import { getProExpiry, getTier, startAppStore, startPlayStore } from "./fixtures.js";
import { createPurchase, signPubSubToken } from "./play-store-stand-in.js";

describe("POST /webhooks/app-store", () => {
  function postNotification(store, notification) {
    return store.api.post("/webhooks/app-store").send(notification);
  }

  async function createSubscriber(environment) {
    const store = await startAppStore({ environment });
    const user = await createUser();
    await store.postReceipt(user, await store.createReceipt());
    return { store, user };
  }

  it.each(["Production", "Sandbox"])("extends Pro after a renewal in %s", async (environment) => {
    const { store, user } = await createSubscriber(environment);
    store.subscription.transaction.expiresDate = Date.parse("2027-03-09T12:00:00Z");

    await postNotification(store, await store.createNotification("DID_RENEW")).expect(200);

    expect(await getProExpiry(user)).toEqual(new Date("2027-03-09T12:00:00Z"));
  });

  it.each(["REFUND", "DID_RENEW"])("ends a revoked subscription on %s", async (type) => {
    const { store, user } = await createSubscriber();
    store.subscription.status = 5;

    await postNotification(store, await store.createNotification(type)).expect(200);

    expect(await getProExpiry(user)).toEqual(new Date("2027-01-09T12:00:00Z"));
  });

  it("accepts a test notification", async () => {
    const store = await startAppStore();

    expect((await postNotification(store, await store.createNotification("TEST"))).status).toBe(
      200,
    );
  });

  it("refuses a notification that Apple did not sign", async () => {
    const store = await startAppStore();
    const otherStore = await startAppStoreStandIn();

    const response = await postNotification(store, await otherStore.createNotification("REFUND"));

    expect(response.status).toBe(401);
  });

  it("refuses a body without signedPayload", async () => {
    expect((await postNotification(await startAppStore(), {})).status).toBe(400);
  });
});

describe("POST /webhooks/play-store", () => {
  const SUBSCRIPTION_EVENT = { subscriptionNotification: { purchaseToken: "token" } };

  async function postNotification(store, notification, bearerToken) {
    const data = Buffer.from(JSON.stringify(notification)).toString("base64");
    const headers = { Authorization: `Bearer ${bearerToken ?? (await signPubSubToken())}` };
    return store.api.post("/webhooks/play-store").set(headers).send({ message: { data } });
  }

  it("grants a purchase that the app never reported", async () => {
    const user = await createUser();
    const externalAccountIdentifiers = { obfuscatedExternalAccountId: user.id };

    await postNotification(
      await startPlayStore({ externalAccountIdentifiers }),
      SUBSCRIPTION_EVENT,
    );

    expect(await getTier(user)).toBe("pro");
  });

  it("grants a resubscription in the Play Store to the earlier purchase's owner", async () => {
    const store = await startPlayStore({
      outOfAppPurchaseContext: { expiredPurchaseToken: "old" },
    });
    store.purchases.old = createPurchase({ expiryTime: "2027-01-10T12:00:00Z" });
    const user = await createUser();
    await store.postReceipt(user, "old");

    await postNotification(store, SUBSCRIPTION_EVENT);

    expect(await getProExpiry(user)).toEqual(new Date("2027-02-09T12:00:00Z"));
  });

  it("ends Pro after a voided purchase", async () => {
    const store = await startPlayStore();
    const user = await createUser();
    await store.postReceipt(user, "token");
    store.purchases.token = createPurchase({ state: "EXPIRED" });

    await postNotification(store, { voidedPurchaseNotification: { purchaseToken: "token" } });

    expect(await getProExpiry(user)).toEqual(new Date("2027-01-09T12:00:00Z"));
  });

  it("does not acknowledge a purchase that has no account", async () => {
    const store = await startPlayStore();

    expect((await postNotification(store, SUBSCRIPTION_EVENT)).status).toBe(200);
    expect(store.purchases.token.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_PENDING");
  });

  it("accepts a test notification", async () => {
    const response = await postNotification(await startPlayStore(), { testNotification: {} });

    expect(response.status).toBe(200);
  });

  it("replies 503 while the store is down, so that the notification is sent again", async () => {
    const store = await startPlayStore();
    store.faults.GET = (response) => response.sendStatus(500);

    expect((await postNotification(store, SUBSCRIPTION_EVENT)).status).toBe(503);
  });

  it.each([
    ["another service account", { email: "other@other.iam.gserviceaccount.example" }],
    ["an unverified address", { email_verified: false }],
    ["another audience", { aud: "com.example.other" }],
    ["another issuer", { iss: "https://issuer.example" }],
    ["a past expiry", { exp: 1 }],
  ])("refuses a token with %s", async (_description, claims) => {
    const token = await signPubSubToken(claims);

    const response = await postNotification(await startPlayStore(), SUBSCRIPTION_EVENT, token);

    expect(response.status).toBe(401);
  });

  it("refuses a token that Google did not sign", async () => {
    const token = await signPubSubToken({}, (await generateKeyPair("RS256")).privateKey);

    const response = await postNotification(await startPlayStore(), SUBSCRIPTION_EVENT, token);

    expect(response.status).toBe(401);
  });

  it("refuses a message that is not a developer notification", async () => {
    expect((await postNotification(await startPlayStore(), "text")).status).toBe(400);
  });
});
