import { getButton, getProductCard, seedStorage } from "../support/app-actions";
import { editResponse, stallResponse } from "./responses";
import { createScene } from "./scene";
import { openCreator, openProduct, openSearch, scrollToHeading, seedLogin } from "./screens";

async function openVideo({ page, backend }) {
  const product = await backend.findProduct("Cloud Water Cream");
  await page.goto(`/videos/demo-ama-01?productId=${product.id}&startSec=252`);
}

export const discoveryScenes = [
  createScene("trending", "Cloud Water Cream", ({ page }) => page.goto("/")),
  createScene("trending-sort", "Sort by", async ({ page }) => {
    await page.goto("/");
    await getButton(page, "Sort by Most loved").click();
  }),
  createScene("trending-empty", "Nothing trending yet", async (fixtures) => {
    await editResponse(fixtures, "/products?*", () => ({ items: [], nextCursor: null }));
    await fixtures.page.goto("/");
    await fixtures.page.getByRole("radio", { name: "Hair" }).click();
  }),
  createScene("trending-cached", "You’re offline. Reconnect to save.", async ({ page }) => {
    await page.goto("/");
    await getProductCard(page, "Jelly Lip Oil").waitFor();
    await page.waitForFunction(() =>
      [...document.images].slice(0, 12).every((image) => image.complete),
    );
    await page.context().setOffline(true);
    await page.getByRole("alert").waitFor();
    await getButton(page, "Save Pomlo Jelly Lip Oil").click();
  }),
  createScene("product", "Who mentioned it", openProduct),
  createScene("product-preview", null, async (fixtures) => {
    await stallResponse(fixtures, "/products/*");
    await fixtures.page.goto("/");
    await getProductCard(fixtures.page, "Jelly Lip Oil").click();
  }),
  createScene("product-mentions", "Sponsored", async (fixtures) => {
    await openProduct(fixtures, "Mirror Hair Oil");
    await scrollToHeading(fixtures, "Who mentioned it");
  }),
  createScene("product-offers", "price may be outdated", async (fixtures) => {
    await seedLogin(fixtures, "pro");
    await openProduct(fixtures);
    await scrollToHeading(fixtures, "Where to buy");
  }),
  createScene("product-sizes", "Sold out", async (fixtures) => {
    await openProduct(fixtures, "Rose Minuit");
    await scrollToHeading(fixtures, "Where to buy");
  }),
  createScene("product-sold-out", "Sold out", (fixtures) => openProduct(fixtures, "Cedar Smoke")),
  createScene("product-no-score", "No recent mentions", (fixtures) =>
    openProduct(fixtures, "Citrus Cove"),
  ),
  createScene("product-score", "Recency", async (fixtures) => {
    await openProduct(fixtures, "Jelly Lip Oil");
    await getButton(fixtures.page, /^Love score/).click();
  }),
  createScene("product-unknown", "We couldn’t find that", ({ page }) =>
    page.goto("/products/unknown"),
  ),
  createScene("mentions", "Organic", (fixtures) =>
    openProduct(fixtures, "Jelly Lip Oil", "/mentions"),
  ),
  createScene("video", "Includes sponsored products.", openVideo),
  createScene("video-untimed", "Listed in the description", async ({ page }) => {
    await page.goto("/videos/demo-ada-03");
    await getButton(page, /^Play /)
      .first()
      .click();
  }),
  createScene("video-removed", "Video no longer available", ({ page }) =>
    page.goto("/videos/demo-row-03"),
  ),
  createScene("video-failed", "The video didn’t load", ({ page }) =>
    page.goto("/videos/demo-jun-02"),
  ),
  createScene("video-report", "Wrong product", async (fixtures) => {
    await openVideo(fixtures);
    await getButton(fixtures.page, "Report this mention").click();
  }),
  createScene("creator", "Their picks", openCreator),
  createScene("creator-empty", "No picks yet", async (fixtures) => {
    await editResponse(fixtures, "/creators/*", () => ({
      products: [],
      nextCursor: null,
      mentionCount: 0,
    }));
    await openCreator(fixtures);
  }),
  createScene("search", "Popular now", async ({ page }) => {
    const state = { queries: ["lip oil", "spf 50", "orvelie", "curl cream"] };
    await seedStorage(page, "dewly.recent-searches", JSON.stringify({ state, version: 0 }));
    await page.goto("/search");
  }),
  createScene("search-results", "Products", (fixtures) => openSearch(fixtures, "mi")),
  createScene("search-empty", "No products found.", (fixtures) =>
    openSearch(fixtures, "lawnmower"),
  ),
];
