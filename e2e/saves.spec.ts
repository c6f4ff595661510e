import { expect } from "@playwright/test";
import {
  getButton,
  getHeading,
  getProductCard,
  getPushBanners,
  getText,
  launchSignedIn,
  openTab,
  signIn,
  signUp,
  swipeLeft,
  waitForPushDelivery,
} from "./support/app-actions";
import { createEmail } from "./support/backend";
import { test } from "./support/fixtures";

test("acceptance 4: a guest's save resumes after sign-in", async ({ page, backend }) => {
  await page.goto("/");

  await getButton(page, "Save Pomlo Jelly Lip Oil").click();
  await signUp(page, backend, createEmail());
  await getButton(page, "Turn on notifications").click();
  await getButton(page, "Allow").click();
  await openTab(page, "Saved");

  await expect(getButton(page, /Jelly Lip Oil.*\$20\.00 when you saved/)).toBeVisible();
});

test("acceptance 5: the 11th free save opens the Paywall and saves nothing", async ({
  page,
  backend,
}) => {
  await page.goto("/saved");
  await getButton(page, "Sign in").click();
  await signIn(page, backend, "full@dewly.test");
  await openTab(page, "Trending");

  await getButton(page, "Save Pomlo Jelly Lip Oil").click();

  await expect(getHeading(page, "Room for every favorite")).toBeVisible();
  await page.goto("/saved");
  await expect(getText(page, "10/10")).toBeVisible();
});

test.describe("with a product saved at 20.00", () => {
  let productId;
  let session;

  test.beforeEach(async ({ page, backend }) => {
    productId = (await backend.findProduct("Jelly Lip Oil")).id;
    session = await backend.createSession();
    await backend.callApi("PUT", `/me/saved/${productId}`, { session });
    await launchSignedIn(page, session, "/saved");
  });

  test.afterEach(({ backend }) => backend.callConsole("/prices", { productId, price: "20.00" }));

  test("acceptance 6: 18.00 sends one push, and 17.90 and 16.00 within a day send none", async ({
    page,
    backend,
  }) => {
    for (const price of ["18.00", "17.90", "16.00"]) {
      await backend.callConsole("/prices", { productId, price });
    }
    await waitForPushDelivery(page);

    await expect(getPushBanners(page)).toHaveText([/\$18\.00/]);
  });

  test("a tapped price alert opens the product at its new price", async ({ page, backend }) => {
    await backend.callConsole("/prices", { productId, price: "18.00" });

    await getPushBanners(page).click();

    await expect(getHeading(page, "Jelly Lip Oil")).toBeVisible();
    await expect(getText(page, /^Shop \$18\.00 at/)).toBeVisible();
  });

  test("Undo after a swipe keeps the price at save", async ({ page, backend }) => {
    await backend.callConsole("/prices", { productId, price: "19.50" });
    await swipeLeft(page, getProductCard(page, "Jelly Lip Oil"));
    await getButton(page, "Remove").click();
    await expect.poll(() => backend.listSaves(session)).toEqual([]);

    await getButton(page, "Undo").click();

    await expect(
      getButton(page, /Jelly Lip Oil, \$19\.50, down \$0\.50, \$20\.00 when you saved/),
    ).toBeVisible();
  });
});
