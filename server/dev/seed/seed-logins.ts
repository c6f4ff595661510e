import assert from "node:assert";
import { eq } from "drizzle-orm";
import { findOrCreateUser } from "../../src/account/users.js";
import { grantEntitlement } from "../../src/billing/entitlements.js";
import type { Context } from "../../src/context.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { creators } from "../../src/db/schema/videos.js";
import { followCreator } from "../../src/follows/follows.js";
import { getPriceHistory } from "../../src/prices/history.js";
import { demoLogins, type DemoLogin } from "../demo-data.js";
import type { FakeReceipt, FakeStore } from "../stand-ins/fake-store.js";
import { listStoredProducts } from "../stored-products.js";
import { createPastContext } from "./seed-support.js";

/** A monthly plan that was bought this long ago has expired, and an annual one has not. */
const PURCHASE_DAYS_AGO = 40;
const PRODUCT_ID_BY_SUBSCRIPTION = {
  active: "dewly_pro_annual",
  expired: "dewly_pro_monthly",
} as const;

/** Before the current price drops began, and before the monthly plan expired. */
const LAST_ACTIVITY_DAYS_AGO = 16;

interface Account extends DemoLogin {
  userId: string;
}

async function seedSubscription(
  context: Context,
  store: FakeStore,
  account: Account,
): Promise<void> {
  const { userId, subscription } = account;
  if (subscription === "none") return;
  const pastContext = createPastContext(context, PURCHASE_DAYS_AGO);
  const receipt = JSON.stringify({
    subscriptionId: `seed-${userId}`,
    productId: PRODUCT_ID_BY_SUBSCRIPTION[subscription],
    accountId: userId,
    purchasedAt: pastContext.clock.now(),
  } satisfies FakeReceipt);
  await grantEntitlement(pastContext, store, { userId, store: "app_store", receipt });
}

async function seedSaves(context: Context, { userId, saves }: Account): Promise<void> {
  const storedProducts = await listStoredProducts(context.db);
  for (const [index, { brand, name }] of saves.entries()) {
    const product = storedProducts.find((entry) => entry.brand === brand && entry.name === name);
    assert(product, `the feed import did not store ${brand} ${name}`);
    const savedAt = createPastContext(context, LAST_ACTIVITY_DAYS_AGO + index).clock.now();
    const priceHistory = await getPriceHistory(context.db, product.id, savedAt);
    await context.db.insert(savedProducts).values({
      userId,
      productId: product.id,
      savedAt,
      priceAtSave: priceHistory.at(-1)?.price,
      // Only a later drop causes a push.
      lastAlertedPrice: product.lowestPrice,
    });
  }
}

async function seedFollows(context: Context, { userId, follows }: Account): Promise<void> {
  for (const [index, { channelId }] of follows.entries()) {
    const [creator] = await context.db
      .select()
      .from(creators)
      .where(eq(creators.channelId, channelId));
    assert(creator, `channel ${channelId} is not stored`);
    await followCreator(
      createPastContext(context, LAST_ACTIVITY_DAYS_AGO + index),
      userId,
      creator.id,
    );
  }
}

/** Creates each test login that has no account. An existing account stays as it is. */
export async function seedLogins(context: Context, store: FakeStore): Promise<void> {
  const createdAt = createPastContext(context, PURCHASE_DAYS_AGO).clock.now();
  for (const login of demoLogins) {
    const { user, isNewUser } = await findOrCreateUser(context.db, login.email, createdAt);
    if (!isNewUser) continue;
    const account = { ...login, userId: user.id };
    await seedSubscription(context, store, account);
    await seedSaves(context, account);
    await seedFollows(context, account);
  }
}
