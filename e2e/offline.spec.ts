import { expect } from "@playwright/test";
import {
  getButton,
  getHeading,
  getMentions,
  getProductCard,
  getText,
  launchSignedIn,
  openTab,
  readStoredCache,
} from "./support/app-actions";
import { test } from "./support/fixtures";

async function loadTrending(page) {
  await page.goto("/");
  await expect.poll(() => readStoredCache(page)).toContain("Jelly Lip Oil");
}

/** On a phone the app's own files are installed, so they are still served in airplane mode. */
async function relaunchInAirplaneMode(page, request) {
  await page.route("/**", async (route) =>
    route.fulfill({ response: await request.get(route.request().url()) }),
  );
  await page.context().setOffline(true);
  await page.reload();
}

function stopServer(page, backend) {
  return page.route(`${backend.apiUrl}/**`, (route) => route.abort());
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("acceptance 10: an offline relaunch shows cached lists, and saving gives a toast", async ({
  page,
  request,
}) => {
  await loadTrending(page);

  await relaunchInAirplaneMode(page, request);

  await expect(getText(page, "Offline")).toBeVisible();
  await expect(getProductCard(page, "Jelly Lip Oil")).toBeVisible();
  await getButton(page, "Save Pomlo Jelly Lip Oil").click();
  await expect(getText(page, "You’re offline. Reconnect to save.")).toBeVisible();
});

test("Saved shows from the cache when only the server is down", async ({ page, backend }) => {
  const session = await backend.createSession();
  await backend.saveProducts(session, 2);
  await launchSignedIn(page, session);
  await expect.poll(() => readStoredCache(page)).toContain("savedAt");

  await stopServer(page, backend);
  await page.goto("/saved");

  await expect(getText(page, "Offline")).toBeVisible();
  await expect(getButton(page, /when you saved/)).toHaveCount(2);
});

test("a screen that never loaded recovers when the server is back", async ({ page, backend }) => {
  await loadTrending(page);
  await stopServer(page, backend);
  await getProductCard(page, "Jelly Lip Oil").click();
  await expect(getHeading(page, "Needs connection")).toBeVisible();

  await page.unrouteAll();

  await expect(getMentions(page)).toHaveCount(3);
  await expect(getText(page, "Offline")).toHaveCount(0);
});

test("a sign-out made offline reaches the server later", async ({ page, backend }) => {
  await launchSignedIn(page, await backend.createSession());
  await openTab(page, "Settings");
  await getButton(page, "Sign out").waitFor();
  await stopServer(page, backend);
  await getButton(page, "Sign out").click();
  await page.reload();

  const [signOutResponse] = await Promise.all([
    page.waitForResponse("**/auth/sign-out"),
    page.unrouteAll(),
  ]);

  expect(signOutResponse.status()).toBe(204);
});
