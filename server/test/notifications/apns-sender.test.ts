import { describe, expect, it, onTestFinished } from "vitest";
import { pushConfigSchema } from "../../src/notifications/config.js";
import { createPushSender } from "../../src/notifications/create-push-sender.js";
import { MS_PER_MINUTE } from "../../src/time.js";
import { toPem, writeCredentialFile } from "../google/credential-files.js";
import { clock, context } from "../support/context.js";
import { apnsKeyPair, createErrorReply, startApnsStandIn } from "./apns-stand-in.js";
import { MESSAGE } from "./fixtures.js";

const DEVICE = { token: "a1b2c3", platform: "ios", apnsEnvironment: "production" };

function createSender(apns, { sandbox = apns, timeoutMs = 30_000 } = {}) {
  const config = pushConfigSchema.parse({
    APNS_KEY_FILE: writeCredentialFile(toPem(apnsKeyPair.privateKey)),
    APNS_KEY_ID: "KEY1234567",
    APPLE_TEAM_ID: "TEAM123456",
    APNS_URL: apns.url,
    APNS_SANDBOX_URL: sandbox.url,
  });
  const sender = createPushSender(context, { ...config, timeoutMs });
  onTestFinished(() => sender.close());
  return sender;
}

function countProviderTokens(apns) {
  return new Set(apns.requests.map(({ providerToken }) => providerToken)).size;
}

describe("requests", () => {
  it("carry the payload that expo-notifications reads", async () => {
    const apns = await startApnsStandIn();

    const result = await createSender(apns).send(DEVICE, MESSAGE);

    expect(result).toEqual({ status: "accepted" });
    expect(apns.requests[0].body).toMatchObject({
      aps: { alert: { title: MESSAGE.title, body: MESSAGE.body } },
      body: { type: "price_drop", refId: "product-1" },
    });
  });

  it("name the device, the app and a collapse id", async () => {
    const apns = await startApnsStandIn();

    await createSender(apns).send(DEVICE, MESSAGE);

    expect(apns.requests[0].headers).toMatchObject({
      ":method": "POST",
      ":path": "/3/device/a1b2c3",
      "apns-topic": "app.dewly.mobile",
      "apns-push-type": "alert",
      "apns-collapse-id": MESSAGE.id,
    });
  });

  it("go to the sandbox for a development build", async () => {
    const sandbox = await startApnsStandIn();
    const sender = createSender(await startApnsStandIn(), { sandbox });

    await sender.send({ ...DEVICE, apnsEnvironment: "sandbox" }, MESSAGE);

    expect(sandbox.requests).toHaveLength(1);
  });

  it("share one connection", async () => {
    const apns = await startApnsStandIn();
    const sender = createSender(apns);

    await Promise.all(Array.from({ length: 50 }, () => sender.send(DEVICE, MESSAGE)));

    expect(apns.sessions).toHaveLength(1);
  });
});

describe("the provider token", () => {
  it("names the key, the team and the time", async () => {
    const apns = await startApnsStandIn();

    await createSender(apns).send(DEVICE, MESSAGE);

    expect(apns.requests[0].claims).toEqual({
      alg: "ES256",
      kid: "KEY1234567",
      iss: "TEAM123456",
      iat: 1_799_496_000,
    });
  });

  it.each([
    [45, 56, 1],
    [0, 59, 2],
  ])(
    "for sends %i and %i minutes after start-up, has %i values",
    async (first, second, expected) => {
      const apns = await startApnsStandIn();
      const sender = createSender(apns);

      clock.advance(first * MS_PER_MINUTE);
      await sender.send(DEVICE, MESSAGE);
      clock.advance((second - first) * MS_PER_MINUTE);
      await sender.send(DEVICE, MESSAGE);

      expect(countProviderTokens(apns)).toBe(expected);
    },
  );

  it("is shared by two workers", async () => {
    const apns = await startApnsStandIn();
    const senders = [createSender(apns), createSender(apns)];

    await Promise.all(senders.map((sender) => sender.send(DEVICE, MESSAGE)));

    expect(countProviderTokens(apns)).toBe(1);
  });

  it("is renewed after ExpiredProviderToken", async () => {
    const apns = await startApnsStandIn([
      createErrorReply(403, { reason: "ExpiredProviderToken" }),
    ]);
    const sender = createSender(apns);

    await sender.send(DEVICE, MESSAGE);
    await sender.send(DEVICE, MESSAGE);

    expect(countProviderTokens(apns)).toBe(2);
  });
});

describe("failures", () => {
  it.each([
    [400, "BadDeviceToken", { status: "rejected" }],
    [400, "DeviceTokenNotForTopic", { status: "rejected" }],
    [403, "ExpiredProviderToken", { status: "unavailable" }],
    [413, "PayloadTooLarge", { status: "rejected" }],
    [429, "TooManyRequests", { status: "unavailable" }],
    [503, "ServiceUnavailable", { status: "unavailable", retryAfterMs: 900_000 }],
  ])("reports %i %s as %j", async (status, reason, expected) => {
    const apns = await startApnsStandIn([createErrorReply(status, { reason })]);

    expect(await createSender(apns).send(DEVICE, MESSAGE)).toMatchObject(expected);
  });

  it("reports 410 as an unregistered token, with its time", async () => {
    const body = { reason: "Unregistered", timestamp: 1_799_409_600_000 };
    const apns = await startApnsStandIn([createErrorReply(410, body)]);

    expect(await createSender(apns).send(DEVICE, MESSAGE)).toEqual({
      status: "unregistered",
      unregisteredAt: new Date("2027-01-08T12:00:00Z"),
    });
  });

  it("reports a 502 without JSON as unavailable", async () => {
    const apns = await startApnsStandIn([(response) => response.writeHead(502).end("<html>")]);

    expect((await createSender(apns).send(DEVICE, MESSAGE)).status).toBe("unavailable");
  });

  it("throws when APNs is down", async () => {
    const apns = await startApnsStandIn();
    apns.stopServer();

    await expect(createSender(apns).send(DEVICE, MESSAGE)).rejects.toThrow("ECONNREFUSED");
  });

  it("times out on a response that never ends", async () => {
    const apns = await startApnsStandIn([(response) => response.write("{")]);

    await expect(createSender(apns, { timeoutMs: 300 }).send(DEVICE, MESSAGE)).rejects.toThrow(
      "timed out",
    );
  });

  it("reconnects after the connection is lost", async () => {
    const apns = await startApnsStandIn([(response) => response.stream.session.destroy()]);
    const sender = createSender(apns);
    await expect(sender.send(DEVICE, MESSAGE)).rejects.toThrow();

    expect(await sender.send(DEVICE, MESSAGE)).toEqual({ status: "accepted" });
  });
});
