import { expect } from "@playwright/test";
import { getButton, getHeading, getMentions, getProductCard, getText } from "./support/app-actions";
import { test } from "./support/fixtures";

function readPlayback(page) {
  return page.locator("video").evaluate(({ played, paused, currentTime }) => ({
    firstPlayedSec: played.length > 0 ? Math.round(played.start(0)) : null,
    isPlaying: !paused,
    currentTime,
  }));
}

async function openFirstMention(page) {
  await page.goto("/");
  await getButton(page, /No\. 1 this month/).click();
  await getMentions(page).first().click();
}

test("acceptance 1: a guest watches a source video from the mention", async ({ page }) => {
  await openFirstMention(page);

  await expect(getButton(page, "Amara in Bloom, 1.24M subscribers")).toBeVisible();
  await expect
    .poll(() => readPlayback(page))
    .toMatchObject({ firstPlayedSec: 252, isPlaying: true });
});

test("acceptance 2: exactly one of two mentions is marked Sponsored", async ({ page, backend }) => {
  const product = await backend.findProduct("Mirror Hair Oil");

  await page.goto(`/products/${product.id}`);

  await expect(getMentions(page)).toHaveCount(2);
  await expect(getText(page, "Sponsored")).toHaveCount(1);
});

test.describe("with the whole list on screen", () => {
  test.use({ viewport: { width: 390, height: 8000 } });

  test("acceptance 3: four organic creators outrank five sponsored mentions", async ({ page }) => {
    await page.goto("/");

    const organicCard = await getButton(page, /Barrier Cream, .*4 creators/).boundingBox();
    const sponsoredCard = await getButton(
      page,
      /Setting Mist, .*1 creator · 5 mentions/,
    ).boundingBox();

    expect(organicCard.y).toBeLessThan(sponsoredCard.y);
  });
});

test("a time chip seeks the player", async ({ page }) => {
  await openFirstMention(page);

  await getButton(page, "Play Jelly Lip Oil from 9:05").click();

  await expect.poll(async () => (await readPlayback(page)).currentTime).toBeGreaterThanOrEqual(545);
});

test("playback stops when another screen opens", async ({ page }) => {
  await openFirstMention(page);
  await expect.poll(() => readPlayback(page)).toMatchObject({ isPlaying: true });

  await getProductCard(page, "Rice Milk Essence Toner").click();

  await expect.poll(() => readPlayback(page)).toMatchObject({ isPlaying: false });
});

test("a stream that is gone keeps the mention's text", async ({ page }) => {
  await page.route("**/*.mp4", (route) => route.fulfill({ status: 404 }));

  await openFirstMention(page);

  await expect(getText(page, "Video no longer available")).toBeVisible();
  await expect(getText(page, /my third jar/)).toBeVisible();
});

test("a category chip filters Trending", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("radio", { name: "Makeup" }).click();

  await expect(getButton(page, /Jelly Lip Oil.*No\. 1 this month/)).toBeVisible();
});

test("dragging a sheet down closes it", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Sort by Most loved").click();

  await getHeading(page, "Sort by").hover();
  await page.mouse.down();
  await page.mouse.move(60, 800, { steps: 10 });
  await page.mouse.up();

  await expect(getHeading(page, "Sort by")).toHaveCount(0);
});

test("dragging on the chart shows a day's price", async ({ page, backend }) => {
  await page.goto(`/products/${(await backend.findProduct("Cloud Water Cream")).id}`);

  await page.getByRole("img", { name: /^Price chart/ }).hover({ position: { x: 20, y: 60 } });
  await page.mouse.down();

  await expect(getText(page, /^\w{3} \d+ · \$42\.00$/)).toBeVisible();
});

test("Shop opens the lowest offer's link", async ({ page, backend }) => {
  const { id } = await backend.findProduct("Cloud Water Cream");
  const { offers } = await backend.callApi("GET", `/products/${id}`);
  await page.goto(`/products/${id}`);

  const [shopPage] = await Promise.all([
    page.waitForEvent("popup"),
    getButton(page, "Shop $35.70 at Glowmart").last().click(),
  ]);

  await expect(shopPage).toHaveURL(offers[0].url);
});

test("a shared link opens the product's web page", async ({ page, backend }) => {
  await page.goto(`/products/${(await backend.findProduct("Jelly Lip Oil")).id}`);
  await getButton(page, "Share").click();
  const sharedText = await getText(page, /\/share\/products\//).innerText();

  await page.goto(sharedText.split("\n").at(-1));

  await expect(getHeading(page, "Jelly Lip Oil")).toBeVisible();
});

test("a guest reports a mention", async ({ page }) => {
  await openFirstMention(page);

  await getButton(page, "Report this mention").click();
  await getButton(page, "Wrong time").click();

  await expect(getText(page, "Thanks. We’ll take a look.")).toBeVisible();
});

for (const [query, productName] of [
  ["fenn and tarrow", "Rosehip Face Oil"],
  ["minuit orvelie", "Rose Minuit Eau de Parfum"],
  ["ceramdie", "Ceramide Barrier Cream"],
]) {
  test(`searching for "${query}" finds ${productName}`, async ({ page }) => {
    await page.goto("/search");

    await page.getByRole("searchbox").fill(query);

    await expect(getHeading(page, "Products")).toBeVisible();
    await expect(getProductCard(page, productName)).toBeVisible();
  });
}
