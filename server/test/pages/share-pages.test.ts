import { describe, expect, it, vi } from "vitest";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createCreator, createMention, createProduct, createVideo } from "../support/factories.js";
import { createPagesApi } from "./pages-api.js";

const api = createPagesApi();

async function getSharePage(path) {
  await refreshCatalog(db, clock.now());
  return (await api.get(`/share/${path}`).expect(200)).text;
}

async function getProductPage(mentionValues) {
  const mention = await createMention(mentionValues);
  return getSharePage(`products/${mention.productId}`);
}

describe("product page", () => {
  it("has Open Graph tags", async () => {
    const product = await createProduct({
      name: "Dew Serum",
      imageUrls: ["https://shop.example/1.jpg"],
    });

    const html = await getProductPage({ product });

    expect(html).toContain('"og:title" content="Acme Dew Serum"');
    expect(html).toContain('"og:image" content="https://shop.example/1.jpg"');
    expect(html).toContain(`"og:url" content="https://dewly.example/share/products/${product.id}"`);
  });

  it("shows the price in its own currency", async () => {
    const product = await createProduct({ lowestPrice: "1106.10", currency: "GBP" });

    expect(await getProductPage({ product })).toContain("£1,106.10");
  });

  it.each([
    [{ priceStatus: "outdated" }, "price may be outdated"],
    [{ priceStatus: "sold_out" }, "Sold out"],
    [{ priceStatus: null, lowestPrice: null, currency: null }, "No price yet"],
  ])("labels a product with %o as %j", async (values, expectedLabel) => {
    expect(await getProductPage({ product: await createProduct(values) })).toContain(expectedLabel);
  });

  it("shows the love score", async () => {
    expect(await getProductPage()).toContain(">4</strong> 30-day love score");
  });

  it("replaces the score when no mention is recent", async () => {
    const html = await getProductPage({ publishedAt: getDaysAgo(31) });

    expect(html).toContain("No mentions in the last 30 days");
  });

  it("shows an organic quote with its badge", async () => {
    const html = await getProductPage({ quote: "My third jar." });

    expect(html).toContain("“My third jar.”");
    expect(html).toContain("badge-organic");
    expect(html).not.toContain("badge-sponsored");
  });

  it("shows a sponsored quote with its badge and reason", async () => {
    const html = await getProductPage({ sponsored: true });

    expect(html).toContain("Paid promotion");
    expect(html).toContain("badge-sponsored");
    expect(html).not.toContain("badge-organic");
  });

  it.each([
    [0, "Mentioned at 0:00"],
    [252, "Mentioned at 4:12"],
    [3723, "Mentioned at 1:02:03"],
    [null, "Listed in the description"],
  ])("shows timestampSec %s as %j", async (timestampSec, expectedText) => {
    expect(await getProductPage({ timestampSec })).toContain(expectedText);
  });
});

describe("video page", () => {
  it("offers no YouTube link for a removed video", async () => {
    const { videoId } = await createMention({ video: await createVideo({ isAvailable: false }) });

    const html = await getSharePage(`videos/${videoId}`);

    expect(html).toContain("Video no longer available");
    expect(html).not.toContain("Watch on YouTube");
  });
});

describe.each([
  ["products", "productId"],
  ["creators", "creatorId"],
  ["videos", "videoId"],
])("GET /share/%s/:id", (collection, idField) => {
  it("links into the app", async () => {
    const path = `${collection}/${(await createMention())[idField]}`;

    expect(await getSharePage(path)).toContain(`href="dewly://${path}">Open in Dewly`);
  });

  it("states that Dewly is independent", async () => {
    const path = `${collection}/${(await createMention())[idField]}`;

    expect(await getSharePage(path)).toContain("Dewly is independent of the creators shown.");
  });

  it("escapes text from feeds and videos", async () => {
    const markup = '"><script>';
    const product = await createProduct({ brand: markup, name: markup, imageUrls: [markup] });
    const creator = await createCreator({ name: markup, avatarUrl: markup });
    const video = await createVideo({ creator, title: markup, thumbnailUrl: markup });
    const mention = await createMention({ product, video, quote: markup });

    const html = await getSharePage(`${collection}/${mention[idField]}`);

    expect(html).toContain("&quot;&gt;&lt;script&gt;");
    expect(html).not.toContain("<script>");
  });

  it.each(["00000000-0000-4000-8000-000000000000", "not.an.id", "%00", "%E0%A4%A", "", "a/b"])(
    "shows the 404 page for id %j",
    async (id) => {
      const response = await api.get(`/share/${collection}/${id}`).expect(404);

      expect(response.text).toContain("We couldn’t find that");
    },
  );
});

it("shows an error page when a query fails", async () => {
  vi.spyOn(db.$client, "query").mockRejectedValueOnce(new Error("connection terminated"));

  const response = await api.get("/share/videos/abc").expect(503);

  expect(response.text).toContain("Something went wrong");
});
