import {
  getButton,
  requestCode,
  seedSession,
  signIn,
  purchaseSubscription,
  swipeLeft,
} from "../support/app-actions";
import { createEmail } from "../support/backend";
import { editResponse, failResponse } from "./responses";
import { createScene } from "./scene";
import { openAs, openCreator, openPaywall, openSettingsRow, seedLogin, tapSave } from "./screens";

export const accountScenes = [
  createScene("saved-guest", "Keep your favorites", ({ page }) => page.goto("/saved")),
  createScene("saved-empty", "Nothing saved yet", async ({ page, backend }) => {
    await seedSession(page, await backend.createSession());
    await page.goto("/saved");
  }),
  createScene("saved-free", "4/10", (fixtures) => openAs(fixtures, "free", "/saved")),
  createScene("saved-lapsed", "15/10", (fixtures) => openAs(fixtures, "lapsed", "/saved")),
  createScene("saved-pro-swipe", "Remove", async (fixtures) => {
    await openAs(fixtures, "pro", "/saved");
    await swipeLeft(fixtures.page, getButton(fixtures.page, /when you saved/).nth(2));
  }),
  createScene("following-guest", "Creators to know", ({ page }) => page.goto("/following")),
  createScene("following-lapsed", "Paused follows", (fixtures) =>
    openAs(fixtures, "lapsed", "/following"),
  ),
  createScene("following-pro", "YouTube", (fixtures) => openAs(fixtures, "pro", "/following")),
  createScene("following-empty", "Follow creators to see new picks.", async ({ page, backend }) => {
    await seedSession(page, await backend.createProSession());
    await page.goto("/following");
  }),
  createScene("sign-in", "Sign in to save it", tapSave),
  createScene("sign-in-offline", /^We couldn’t reach Dewly/, async ({ page, backend }) => {
    await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
    await page.goto("/settings");
    await getButton(page, "Sign in").click();
    await page.getByRole("textbox").fill("ada@example.com");
    await getButton(page, "Email me a code").click();
  }),
  createScene("sign-in-refused", "Code not valid", async (fixtures) => {
    await failResponse(fixtures, "/auth/email/verify", 400, "invalid_code");
    await tapSave(fixtures);
    await requestCode(fixtures.page, "ada@example.com");
    await fixtures.page.getByLabel("6-digit code").fill("482915");
  }),
  createScene("sign-in-passkey-offer", "Skip the code next time", async (fixtures) => {
    await tapSave(fixtures);
    await signIn(fixtures.page, fixtures.backend, createEmail());
  }),
  createScene("push-prompt", "Want a heads-up?", async (fixtures) => {
    await seedSession(fixtures.page, await fixtures.backend.createSession(), "undetermined");
    await tapSave(fixtures);
  }),
  createScene("paywall", "Annual", openPaywall),
  createScene("paywall-follow", "Follow Priya After Five", async (fixtures) => {
    await seedLogin(fixtures, "free");
    await openCreator(fixtures);
    await getButton(fixtures.page, "Follow Priya After Five").click();
  }),
  createScene("paywall-failed", /^The store couldn’t/, async (fixtures) => {
    await openPaywall(fixtures);
    await purchaseSubscription(fixtures.page, "Fail");
  }),
  createScene("paywall-nothing-to-restore", /^This store account/, async (fixtures) => {
    await openPaywall(fixtures);
    await getButton(fixtures.page, "Restore purchases").click();
  }),
  createScene("settings-guest", "Sign in", ({ page }) => page.goto("/settings")),
  createScene("settings-free", "Free plan", (fixtures) => openAs(fixtures, "free", "/settings")),
  createScene("settings-lapsed", /^Pro ended/, (fixtures) =>
    openAs(fixtures, "lapsed", "/settings"),
  ),
  createScene("settings-pro-denied", "Open settings", async (fixtures) => {
    await seedLogin(fixtures, "pro", "denied");
    await fixtures.page.goto("/settings");
  }),
  createScene("settings-delete", "Delete your account?", (fixtures) =>
    openSettingsRow(fixtures, "Delete account"),
  ),
  createScene("about", "Independent", (fixtures) =>
    openSettingsRow(fixtures, "About and disclosures"),
  ),
  createScene("passkeys-empty", "No passkeys yet", (fixtures) =>
    openSettingsRow(fixtures, "Passkeys"),
  ),
  createScene("passkeys", "iPhone", async (fixtures) => {
    const passkey = { id: "1", name: "iPhone", createdAt: new Date(), lastUsedAt: new Date() };
    await editResponse(fixtures, "/me/passkeys", () => ({ items: [passkey] }));
    await openSettingsRow(fixtures, "Passkeys");
  }),
];
