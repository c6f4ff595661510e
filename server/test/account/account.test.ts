import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { emailCodes, sessions } from "../../src/db/schema/auth.js";
import { follows } from "../../src/db/schema/follows.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { api, requestCode, verifyCode } from "../auth/auth-api.js";
import { createAuthHeaders } from "../support/api.js";
import { db, getDaysAgo } from "../support/context.js";
import {
  createCreator,
  createFollow,
  createProduct,
  createProUser,
  createSave,
  createUser,
} from "../support/factories.js";

async function getAccount(user) {
  return (await api.get("/me").set(await createAuthHeaders(user))).body;
}

async function patchAccount(user, body) {
  return api
    .patch("/me")
    .set(await createAuthHeaders(user))
    .send(body);
}

async function deleteAccount(user) {
  await api
    .delete("/me")
    .set(await createAuthHeaders(user))
    .expect(204);
}

describe("GET /me", () => {
  it("gives a subscriber the Pro tier and no save limit", async () => {
    expect(await getAccount(await createProUser())).toMatchObject({ tier: "pro", saveLimit: null });
  });

  it("gives a lapsed subscriber the free tier and 10 saves", async () => {
    const user = await createUser({ proExpiresAt: getDaysAgo(1) });

    expect(await getAccount(user)).toMatchObject({ tier: "free", saveLimit: 10 });
  });
});

describe("PATCH /me", () => {
  it("changes only the given setting", async () => {
    const response = await patchAccount(await createUser(), { notifyPriceDrops: false });

    expect(response.body).toMatchObject({ notifyPriceDrops: false, notifyCreatorPosts: true });
  });

  it("keeps other users' settings", async () => {
    const otherUser = await createUser();

    await patchAccount(await createUser(), { notifyPriceDrops: false });

    expect((await getAccount(otherUser)).notifyPriceDrops).toBe(true);
  });

  it("accepts an empty change", async () => {
    expect((await patchAccount(await createUser(), {})).status).toBe(200);
  });

  it("rejects a field that is not a setting", async () => {
    const response = await patchAccount(await createUser(), { proExpiresAt: "2099-01-01" });

    expect(response.body.code).toBe("invalid_request");
  });
});

describe("DELETE /me", () => {
  it("signs out the user's other devices", async () => {
    const user = await createUser();
    const tabletHeaders = await createAuthHeaders(user);

    await deleteAccount(user);

    expect((await api.get("/me").set(tabletHeaders)).status).toBe(401);
  });

  it("deletes saves, follows, sessions and the pending code", async () => {
    const user = await createProUser();
    await createSave({ user, product: await createProduct() });
    await createFollow({ user, creator: await createCreator() });
    await requestCode(user.email);

    await deleteAccount(user);

    const tables = [savedProducts, follows, sessions, emailCodes];
    expect(await Promise.all(tables.map((table) => db.$count(table)))).toEqual([0, 0, 0, 0]);
  });

  it("cascades to every table that has a user_id column", async () => {
    const { rows } = await db.execute(sql`
      select table_name::text from information_schema.columns
      where table_schema = 'public' and column_name = 'user_id'
      except
      select conrelid::regclass::text from pg_constraint
      where confrelid = 'users'::regclass and confdeltype = 'c'
    `);

    expect(rows).toEqual([]);
  });

  it("keeps other accounts", async () => {
    const otherUser = await createUser();

    await deleteAccount(await createUser());

    expect((await getAccount(otherUser)).id).toBe(otherUser.id);
  });

  it("lets the address start a new account", async () => {
    const user = await createProUser();
    await deleteAccount(user);

    const response = await verifyCode(await requestCode(user.email), user.email);

    expect(response.body).toMatchObject({ isNewUser: true, user: { tier: "free" } });
  });
});
