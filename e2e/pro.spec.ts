import { expect } from "@playwright/test";
import {
  getButton,
  getHeading,
  getPushBanners,
  getText,
  launchSignedIn,
  openTab,
  seedStorage,
  signUp,
  purchaseSubscription,
  waitForPushDelivery,
} from "./support/app-actions";
import { createEmail } from "./support/backend";
import { test } from "./support/fixtures";

const FOLLOW_LABEL = "Follow Priya After Five";
const FOLLOWING_LABEL = "Following Priya After Five. Unfollow";

async function tapFollowAsFreeUser(page, backend) {
  const creator = await backend.findCreator("Priya");
  await launchSignedIn(page, await backend.createSession(), `/creators/${creator.id}`);
  await getButton(page, FOLLOW_LABEL).click();
}

test("acceptance 7: a free user's follow is created after a purchase", async ({
  page,
  backend,
}) => {
  await tapFollowAsFreeUser(page, backend);

  await purchaseSubscription(page);
  await getButton(page, "Back").click();
  await openTab(page, "Following");

  await expect(getButton(page, "Priya After Five")).toBeVisible();
  await expect(getText(page, "Everything I finished this year")).toBeVisible();
});

test("acceptance 8: a followed creator's new video sends one push that opens it", async ({
  page,
  backend,
}) => {
  const session = await backend.createProSession();
  const creator = await backend.findCreator("Margit");
  await backend.callApi("PUT", `/me/follows/${creator.id}`, { session });
  await launchSignedIn(page, session);

  const response = await backend.callConsole("/videos", { creatorId: creator.id });
  await waitForPushDelivery(page);
  await expect(getPushBanners(page)).toHaveCount(1);
  await getPushBanners(page).click();

  await expect(getHeading(page, (await response.json()).title)).toBeVisible();
  await expect(getButton(page, /^Play .* from \d/).first()).toBeVisible();
});

test("acceptance 9: a lapsed subscriber keeps 15 saves and cannot add one", async ({
  page,
  backend,
}) => {
  const session = await backend.createProSession();
  await backend.saveProducts(session, 15);
  await launchSignedIn(page, session);

  await backend.callConsole("/subscriptions/expire", { email: session.email });
  await getButton(page, "Save Pomlo Jelly Lip Oil").click();

  await expect(getHeading(page, "Room for every favorite")).toBeVisible();
  await getButton(page, "Close").click();
  await openTab(page, "Saved");
  await expect(getText(page, "15/10")).toBeVisible();
});

test("a guest's follow survives Sign-in and Paywall", async ({ page, backend }) => {
  await seedStorage(page, "dewly.dev.push-permission", "granted");
  await page.goto(`/creators/${(await backend.findCreator("Priya")).id}`);

  await getButton(page, FOLLOW_LABEL).click();
  await signUp(page, backend, createEmail());
  const [followResponse] = await Promise.all([
    page.waitForResponse("**/me/follows/*"),
    purchaseSubscription(page),
  ]);

  expect(followResponse.status()).toBe(204);
  await expect(getButton(page, FOLLOWING_LABEL)).toBeVisible();
});

test("a pending purchase completes the follow once it is approved", async ({ page, backend }) => {
  await tapFollowAsFreeUser(page, backend);

  await purchaseSubscription(page, "Ask for approval");

  await expect(getText(page, /waiting for approval/)).toBeVisible();
  await expect(getButton(page, FOLLOWING_LABEL)).toBeVisible();
});

test("a purchase that the server missed is granted at the next launch", async ({
  page,
  backend,
}) => {
  await page.route("**/me/entitlement", (route) =>
    route.fulfill({ status: 503, json: { code: "service_unavailable" } }),
  );
  await tapFollowAsFreeUser(page, backend);
  await purchaseSubscription(page);
  await expect(getText(page, /^We couldn’t confirm your purchase/)).toBeVisible();

  await page.unrouteAll();
  await page.goto("/settings");

  await expect(getText(page, /^Pro until/)).toBeVisible();
});

test("one receipt cannot upgrade two accounts", async ({ page, backend }) => {
  await launchSignedIn(page, await backend.createSession(), "/settings");
  await getButton(page, "Get Dewly Pro").click();
  await purchaseSubscription(page);
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign in").click();
  await signUp(page, backend, createEmail());

  await getButton(page, "Get Dewly Pro").click();
  await getButton(page, "Restore purchases").click();

  await expect(getText(page, /belongs to another Dewly account/)).toBeVisible();
});
