import { beforeEach, describe, expect, it } from "vitest";
import { createCatalogHandlers } from "../../src/catalog/handlers.js";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { offers, pricePoints } from "../../src/db/schema/offers.js";
import { createFollowHandlers } from "../../src/follows/handlers.js";
import { createSaveHandlers } from "../../src/saves/handlers.js";
import { createSearchHandlers } from "../../src/search/handlers.js";
import { createAuthHeaders, createTestApi } from "../support/api.js";
import { clock, context, db } from "../support/context.js";
import {
  createCreator,
  createFollow,
  createMention,
  createProduct,
  createProUser,
  createSave,
  createVideo,
} from "../support/factories.js";

/** The id of the one product, creator and video, so that it fits every path parameter. */
const ID = "11111111-1111-4111-8111-111111111111";

/** An Express path parameter, e.g. ":id". */
const PATH_PARAMETER_PATTERN = /:\w+/;

const handlers = [
  ...createCatalogHandlers(context, { trendingCacheTtlMs: 2000 }),
  ...createSearchHandlers(context),
  ...createSaveHandlers(context),
  ...createFollowHandlers(context),
];
const api = createTestApi(handlers);
let headers;

beforeEach(async () => {
  const user = await createProUser();
  const product = await createProduct({ id: ID, name: "Dew Serum" });
  const creator = await createCreator({ id: ID, name: "Dew Diaries", avatarUrl: "avatar.jpg" });
  await createMention({ product, video: await createVideo({ id: ID, creator }), sponsored: true });
  await createSave({ user, product });
  await createFollow({ user, creator });
  await refreshCatalog(db, clock.now());
  headers = await createAuthHeaders(user);
});

function sendRequest(method, path, query) {
  return api[method](path.replace(PATH_PARAMETER_PATTERN, ID)).set(headers).query(query);
}

describe("response fields", () => {
  const routes = handlers.map((handler) => handler.route).filter((route) => route.response);

  function reviveDate(key, value) {
    return key.endsWith("At") && value !== null ? new Date(value) : value;
  }

  beforeEach(async () => {
    const price = { id: ID, productId: ID, retailer: "Glowmart", price: "20.00" };
    await db.insert(pricePoints).values({ ...price, at: clock.now() });
    await db.insert(offers).values({
      ...price,
      url: "https://glowmart.example/dew-serum",
      currency: "USD",
      isAffiliate: true,
      isInStock: true,
      checkedAt: clock.now(),
    });
  });

  it.each(routes)("$method $path replies with exactly the declared fields", async (route) => {
    const response = await sendRequest(route.method, route.path, { q: "dew" });

    // Parsing rejects a missing field and strips an undeclared one.
    const body = JSON.parse(response.text, reviveDate);
    expect(route.response.parse(body)).toStrictEqual(body);
  });
});

describe.each([
  ["/products?sort=most_loved", ["rankKey", "creatorCount", "productId"]],
  ["/products?sort=newest_mention", ["lastMentionAt", "creatorCount", "productId"]],
  ["/products?sort=price_drop", ["priceDropPercent", "rankKey", "creatorCount", "productId"]],
  ["/products/:id/mentions", ["publishedAt", "mentionId"]],
  ["/creators", ["subscriberCount", "creatorId"]],
  ["/creators/:id", ["lastMentionAt", "productId"]],
  ["/me/saved", ["savedAt", "productId"]],
  ["/me/saved/index", ["savedAt", "productId"]],
  ["/me/follows", ["followedAt", "creatorId"]],
  ["/me/feed", ["publishedAt", "videoId"]],
])("the cursor of %s", (path, fields) => {
  const EXTREME_VALUES = [
    ...[1e308, 5e-324, 2 ** 31, -0.5, null, [], "", "a\0b", "\ud800"],
    ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "+275760-09-13T00:00:00Z"],
  ];

  function getValidValue(field) {
    if (field.endsWith("Id")) return ID;
    return field.endsWith("At") ? clock.now() : 1;
  }

  async function getStatus(overrides) {
    const sortKey = Object.fromEntries(fields.map((field) => [field, getValidValue(field)]));
    const cursor = Buffer.from(JSON.stringify({ ...sortKey, ...overrides })).toString("base64url");
    const response = await sendRequest("get", path, { cursor });
    return response.status;
  }

  it("is accepted with exactly its own fields", async () => {
    expect([await getStatus({}), await getStatus({ otherField: 1 })]).toEqual([200, 400]);
  });

  it("is rejected when it is not encoded JSON", async () => {
    const response = await sendRequest("get", path, { cursor: "not\0a cursor" });

    expect([response.status, response.body.code]).toEqual([400, "invalid_request"]);
  });

  it("causes no server error with extreme values", async () => {
    const overrides = fields.flatMap((field) =>
      EXTREME_VALUES.map((value) => ({ [field]: value })),
    );

    const statuses = await Promise.all(overrides.map(getStatus));

    expect(Math.max(...statuses)).toBe(400);
  });
});
