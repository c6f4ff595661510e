import { expect } from "@playwright/test";
import { getButton, getProductCard, getText } from "./support/app-actions";
import { test } from "./support/fixtures";
import { emitPlayerError, readPlayer, serveIframeApi } from "./support/iframe-api-stand-in";

test.beforeEach(async ({ page }) => {
  await serveIframeApi(page);
  await page.goto("/videos/demo-jun-02?startSec=119");
  await expect.poll(() => readPlayer(page)).toMatchObject({ isPlaying: true });
});

test("starts at the mention", async ({ page }) => {
  expect(await readPlayer(page)).toMatchObject({ videoId: "demo-jun-02", currentSec: 119 });
});

test("seeks from a time chip", async ({ page }) => {
  await getButton(page, "Play Amber Hour Parfum from 4:07").click();

  await expect.poll(() => readPlayer(page)).toMatchObject({ currentSec: 247 });
});

test("pauses when another screen opens", async ({ page }) => {
  await getProductCard(page, "Amber Hour Parfum").click();

  await expect.poll(() => readPlayer(page)).toMatchObject({ isPlaying: false });
});

test("error 100 means that the video was removed", async ({ page }) => {
  await emitPlayerError(page, 100);

  await expect(getText(page, "Video no longer available")).toBeVisible();
});

for (const errorCode of [150, 153]) {
  test(`error ${errorCode} offers the external link`, async ({ page }) => {
    await emitPlayerError(page, errorCode);

    await expect(getText(page, "This video plays on YouTube only")).toBeVisible();
    await expect(getButton(page, "Open on video platform").first()).toBeInViewport();
  });
}
