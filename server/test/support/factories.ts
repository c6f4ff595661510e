import { follows } from "../../src/db/schema/follows.js";
import { mentions } from "../../src/db/schema/mentions.js";
import { brands, products } from "../../src/db/schema/products.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { users } from "../../src/db/schema/users.js";
import { creators, videos } from "../../src/db/schema/videos.js";
import { addMilliseconds, MS_PER_DAY } from "../../src/time.js";
import { clock, db } from "./context.js";

let sequenceNumber = 0;

async function insertRow(table, values) {
  const [row] = await db.insert(table).values(values).returning();
  return row;
}

export async function createProduct({ brand = "Acme", ...values } = {}) {
  const [brandRow] = await db
    .insert(brands)
    .values({ name: brand, normalizedName: brand.toLowerCase() })
    .onConflictDoUpdate({ target: brands.normalizedName, set: { name: brand } })
    .returning();
  return insertRow(products, {
    brandId: brandRow.id,
    name: `Dew Serum ${++sequenceNumber}`,
    category: "skincare",
    currency: "USD",
    lowestPrice: "20.00",
    priceStatus: "current",
    priceCheckedAt: clock.now(),
    ...values,
  });
}

export function createCreator(values = {}) {
  const channelId = `channel-${++sequenceNumber}`;
  return insertRow(creators, { channelId, name: `Creator ${sequenceNumber}`, ...values });
}

export async function createVideo({ creator, ...values } = {}) {
  const creatorId = (creator ?? (await createCreator())).id;
  const id = `video-${++sequenceNumber}`;
  return insertRow(videos, {
    id,
    creatorId,
    title: "Morning routine",
    publishedAt: clock.now(),
    ...values,
  });
}

/** Creates a visible mention, and the product, creator and video that are not given. */
export async function createMention({
  product,
  creator,
  video,
  publishedAt = clock.now(),
  sponsored = false,
  ...values
} = {}) {
  const videoRow = video ?? (await createVideo({ creator, publishedAt }));
  return insertRow(mentions, {
    productId: (product ?? (await createProduct())).id,
    videoId: videoRow.id,
    creatorId: videoRow.creatorId,
    publishedAt: videoRow.publishedAt,
    timestampSec: 42,
    quote: "I use this every morning.",
    confidence: 0.9,
    sponsorship: sponsored
      ? { reason: "paid_promotion", source: "platform", evidence: null }
      : null,
    ...values,
  });
}

export function createUser(values = {}) {
  return insertRow(users, { email: `user${++sequenceNumber}@example.com`, ...values });
}

export function createProUser(values = {}) {
  return createUser({ proExpiresAt: addMilliseconds(clock.now(), 30 * MS_PER_DAY), ...values });
}

export function createSave({ user, product, ...values }) {
  return insertRow(savedProducts, {
    userId: user.id,
    productId: product.id,
    priceAtSave: product.lowestPrice,
    savedAt: clock.now(),
    ...values,
  });
}

export function createFollow({ user, creator, followedAt = clock.now() }) {
  return insertRow(follows, { userId: user.id, creatorId: creator.id, followedAt });
}
