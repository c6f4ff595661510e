import { expect } from "@playwright/test";
import {
  addVirtualAuthenticator,
  getButton,
  getText,
  launchSignedIn,
  openTab,
  readStoredCache,
  requestCode,
  seedSession,
  signIn,
  signUp,
} from "./support/app-actions";
import { createEmail } from "./support/backend";
import { test } from "./support/fixtures";

async function openSignIn(page) {
  await page.goto("/settings");
  await getButton(page, "Sign in").click();
}

async function signUpWithPasskey(page, backend, email) {
  await addVirtualAuthenticator(page);
  await openSignIn(page);
  await signIn(page, backend, email);
  await getButton(page, "Add a passkey").click();
}

test("acceptance 11: a deleted account's saves are gone after signing in again", async ({
  page,
  backend,
}) => {
  const session = await backend.createSession();
  await backend.saveProducts(session, 3);
  await launchSignedIn(page, session, "/settings");

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();
  await getButton(page, "Sign in").click();
  await signUp(page, backend, session.email);
  await openTab(page, "Saved");

  await expect(getText(page, "0/10")).toBeVisible();
  await expect(getText(page, "Save products to track prices.")).toBeVisible();
});

test("a wrong code shows Code not valid", async ({ page, backend }) => {
  const email = createEmail();
  await openSignIn(page);
  await requestCode(page, email);
  const code = await backend.readSignInCode(email);

  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");

  await expect(getText(page, "Code not valid")).toBeVisible();
});

test("a server that does not reply gives the retry message", async ({ page }) => {
  await page.route("**/auth/email/start", () => undefined);
  await openSignIn(page);

  await page.getByRole("textbox", { name: "Email" }).fill(createEmail());
  await getButton(page, "Email me a code").click();

  await expect(getText(page, /^We couldn’t reach Dewly/)).toBeVisible();
});

test("a registered passkey signs in", async ({ page, backend }) => {
  const email = createEmail();
  await signUpWithPasskey(page, backend, email);
  await getButton(page, "Sign out").click();

  await getButton(page, "Sign in").click();
  await getButton(page, "Sign in with a passkey").click();

  await expect(getText(page, email)).toBeVisible();
});

test("a removed passkey is refused", async ({ page, backend }) => {
  await signUpWithPasskey(page, backend, createEmail());
  await getButton(page, "Passkeys").click();
  await getButton(page, "Remove passkey iPhone").click();
  await getButton(page, "Remove passkey").click();
  await getButton(page, "Back").click();
  await getButton(page, "Sign out").click();

  await getButton(page, "Sign in").click();
  await getButton(page, "Sign in with a passkey").click();

  await expect(getText(page, /^That passkey didn’t work/)).toBeVisible();
});

test("one account's data is gone after another signs in", async ({ page, backend }) => {
  const firstSession = await backend.createSession();
  await backend.saveProducts(firstSession, 3);
  await launchSignedIn(page, firstSession, "/saved");
  await expect.poll(() => readStoredCache(page)).toContain(firstSession.email);

  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign in").click();
  await signUp(page, backend, createEmail());
  await openTab(page, "Saved");

  await expect(getText(page, "Nothing saved yet")).toBeVisible();
  await expect.poll(() => readStoredCache(page)).not.toContain(firstSession.userId);
});

test("a refused access token is refreshed", async ({ page, backend }) => {
  const session = await backend.createSession();
  await seedSession(page, { ...session, accessToken: "expired" });

  await page.goto("/settings");

  await expect(getText(page, session.email)).toBeVisible();
});

test("a session that the server ended returns to Sign-in", async ({ page, backend }) => {
  const session = await backend.createSession();
  await backend.callApi("POST", "/auth/sign-out", { data: session });
  await seedSession(page, session);

  await page.goto("/");

  await expect(getText(page, "Sign in again")).toBeVisible();
});

test("a notification switch is stored on the server", async ({ page, backend }) => {
  const session = await backend.createSession();
  await launchSignedIn(page, session, "/settings");

  await page.getByRole("switch", { name: "Price drops" }).click();

  await expect
    .poll(() => backend.callApi("GET", "/me", { session }))
    .toMatchObject({ notifyPriceDrops: false, notifyCreatorPosts: true });
});
