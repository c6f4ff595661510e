import { Router } from "express";
import { expect, it } from "vitest";
import { pushConfigSchema } from "../../src/notifications/config.js";
import { createPushSender } from "../../src/notifications/create-push-sender.js";
import { devices } from "../../src/db/schema/notifications.js";
import { startGoogleStandIn } from "../google/google-stand-in.js";
import { clock, context, db } from "../support/context.js";
import {
  createTrackedProduct,
  listNotificationStatuses,
  MESSAGE,
  runAlertCycle,
} from "./fixtures.js";

const DEVICE = { token: "dQ4x-9:APA91bH_k", platform: "android" };

function createErrorReply(status, errorCode, headers = {}) {
  const detail = { "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode };
  return { status, headers, body: { error: { code: status, details: [detail] } } };
}

async function startFcm({ status = 200, headers = {}, body = { name: "messages/1" } } = {}) {
  const messages = [];
  const api = Router().post("/v1/projects/dewly-test/messages\\:send", (request, response) => {
    messages.push(request.body.message);
    response.status(status).set(headers).send(body);
  });
  const google = await startGoogleStandIn(
    "https://www.googleapis.com/auth/firebase.messaging",
    api,
  );
  const config = pushConfigSchema.parse({
    FCM_SERVICE_ACCOUNT_FILE: google.serviceAccountFile,
    FCM_API_URL: google.origin,
  });
  return { messages, sender: createPushSender(context, config) };
}

it("sends the payload that expo-notifications reads", async () => {
  const { messages, sender } = await startFcm();

  const result = await sender.send(DEVICE, MESSAGE);

  expect(result).toEqual({ status: "accepted" });
  expect(messages).toEqual([
    {
      token: "dQ4x-9:APA91bH_k",
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: { body: '{"type":"price_drop","refId":"product-1"}', tag: MESSAGE.id },
      android: { ttl: "86400s", notification: { channelId: "price_drop", tag: MESSAGE.id } },
    },
  ]);
});

it("reports 404 UNREGISTERED as an unregistered token", async () => {
  const { sender } = await startFcm(createErrorReply(404, "UNREGISTERED"));

  expect(await sender.send(DEVICE, MESSAGE)).toEqual({
    status: "unregistered",
    unregisteredAt: clock.now(),
  });
});

it("fails the notification and keeps the token after 400 INVALID_ARGUMENT", async () => {
  const { messages, sender } = await startFcm(createErrorReply(400, "INVALID_ARGUMENT"));
  await createTrackedProduct();
  await db.update(devices).set(DEVICE);

  await runAlertCycle(sender.send);

  expect(messages).toHaveLength(1);
  expect(await listNotificationStatuses()).toEqual(["failed"]);
  expect(await db.$count(devices)).toBe(1);
});

it.each([
  ["401", createErrorReply(401, "THIRD_PARTY_AUTH_ERROR")],
  ["403", createErrorReply(403, "SENDER_ID_MISMATCH")],
  ["a 404 that is not about the token", { status: 404, body: "Not Found" }],
])("reports %s as a rejection", async (_description, reply) => {
  const { sender } = await startFcm(reply);

  expect((await sender.send(DEVICE, MESSAGE)).status).toBe("rejected");
});

it.each([
  [
    "429 with Retry-After",
    createErrorReply(429, "QUOTA_EXCEEDED", { "Retry-After": "120" }),
    120_000,
  ],
  ["429", createErrorReply(429, "QUOTA_EXCEEDED"), 60_000],
  ["503", createErrorReply(503, "UNAVAILABLE"), 60_000],
  ["200 with an HTML body", { body: "<html></html>" }, 60_000],
])("asks for a retry after %s", async (_description, reply, retryAfterMs) => {
  const { sender } = await startFcm(reply);

  expect(await sender.send(DEVICE, MESSAGE)).toMatchObject({ status: "unavailable", retryAfterMs });
});
