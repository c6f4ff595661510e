import { expect, it } from "vitest";
import { sessions } from "../../src/db/schema/auth.js";
import { devices } from "../../src/db/schema/notifications.js";
import { users } from "../../src/db/schema/users.js";
import { createNotificationHandlers } from "../../src/notifications/handlers.js";
import { MS_PER_SECOND } from "../../src/time.js";
import { createAuthHeaders, createTestApi } from "../support/api.js";
import { clock, context, db } from "../support/context.js";
import { createUser } from "../support/factories.js";

const api = createTestApi(createNotificationHandlers(context));

function registerToken(headers, token, values = {}) {
  return api
    .put("/me/push-token")
    .set(headers)
    .send({ token, platform: "ios", ...values });
}

function listDevices() {
  return db.select().from(devices).orderBy(devices.registeredAt);
}

it("stores the token with its platform and APNs environment", async () => {
  const user = await createUser();

  const response = await registerToken(await createAuthHeaders(user), "a1b2", {
    apnsEnvironment: "sandbox",
  });

  expect(response.status).toBe(204);
  expect(await listDevices()).toMatchObject([
    { token: "a1b2", userId: user.id, platform: "ios", apnsEnvironment: "sandbox" },
  ]);
});

it("replaces the session's earlier token", async () => {
  const headers = await createAuthHeaders(await createUser());
  await registerToken(headers, "old");

  await registerToken(headers, "new");

  expect(await listDevices()).toMatchObject([{ token: "new" }]);
});

it("moves a token to the account that signs in on its device", async () => {
  const nextUser = await createUser();
  await registerToken(await createAuthHeaders(await createUser()), "a1b2");

  await registerToken(await createAuthHeaders(nextUser), "a1b2");

  expect(await listDevices()).toMatchObject([{ token: "a1b2", userId: nextUser.id }]);
});

it("keeps one token when a session registers several at once", async () => {
  const headers = await createAuthHeaders(await createUser());

  const responses = await Promise.all(
    ["a", "b", "c", "a"].map((token) => registerToken(headers, token)),
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  expect(await listDevices()).toHaveLength(1);
});

it("keeps a user's 10 most recent devices", async () => {
  const user = await createUser();

  for (const token of "abcdefghijk") {
    clock.advance(MS_PER_SECOND);
    await registerToken(await createAuthHeaders(user), token);
  }

  expect((await listDevices()).map(({ token }) => token).join("")).toBe("bcdefghijk");
});

it.each([
  ["session", sessions],
  ["account", users],
])("deletes the token with its %s", async (_name, table) => {
  await registerToken(await createAuthHeaders(await createUser()), "a1b2").expect(204);

  await db.delete(table);

  expect(await listDevices()).toEqual([]);
});

it.each([
  ["that is empty", ""],
  ["with a path", "../../3/device"],
  ["with a NUL byte", "a\0b"],
  ["of 1,025 characters", "a".repeat(1025)],
])("rejects a token %s", async (_description, token) => {
  const response = await registerToken(await createAuthHeaders(await createUser()), token);

  expect(response.body.code).toBe("invalid_request");
});
