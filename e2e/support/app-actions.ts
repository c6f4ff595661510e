import { expect } from "@playwright/test";

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole("heading", { name, exact: true });
}

/** Screens below the current one stay mounted, so hidden text is excluded. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getProductCard(page, productName) {
  return page.getByRole("button", { name: `${productName}, ` });
}

export function getMentions(page) {
  return page.getByRole("button", { name: /^“/ });
}

export function getPushBanners(page) {
  return page.getByRole("button", { name: /^Notification:/ });
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}

/** Stores a value before the app's first launch. Later launches keep what the app left there. */
export async function seedStorage(page, key, value) {
  await page.addInitScript(
    (entry) => {
      if (sessionStorage.getItem(entry.key)) return;
      sessionStorage.setItem(entry.key, "seeded");
      localStorage.setItem(entry.key, entry.value);
    },
    { key, value },
  );
}

export async function seedSession(page, session, pushPermission = "granted") {
  await seedStorage(page, "dewly.session", JSON.stringify({ state: { session }, version: 0 }));
  await seedStorage(page, "dewly.dev.push-permission", pushPermission);
}

/** Launches the app signed in, and waits until the server has the device's push token. */
export async function launchSignedIn(page, session, path = "/") {
  await seedSession(page, session);
  await Promise.all([page.waitForResponse("**/me/push-token"), page.goto(path)]);
}

export async function requestCode(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await getButton(page, "Email me a code").click();
  await expect(getHeading(page, "Check your email")).toBeVisible();
}

export async function signIn(page, backend, email) {
  await requestCode(page, email);
  await page.getByLabel("6-digit code").fill(await backend.readSignInCode(email));
}

/** Signs in for the first time, and declines the passkey offer. */
export async function signUp(page, backend, email) {
  await signIn(page, backend, email);
  await getButton(page, "Not now").click();
}

export async function purchaseSubscription(page, storeChoice = "Confirm purchase") {
  await getButton(page, "Subscribe for $29.99 a year").click();
  await getButton(page, storeChoice).click();
}

export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

export async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export function readStoredCache(page) {
  return page.evaluate(() => localStorage.getItem("dewly.query-cache") ?? "");
}

/** Waits until the app shows every push sent so far. One poll fetches them; the next shows it has ended. */
export async function waitForPushDelivery(page) {
  await page.waitForRequest("**/push/*");
  await page.waitForRequest("**/push/*");
}
