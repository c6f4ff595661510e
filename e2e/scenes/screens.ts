import { getButton, seedSession } from "../support/app-actions";

// A test login may request only five codes an hour, so scenes share its session.
const sessionsByLogin = new Map();

export async function seedLogin({ page, backend }, login, pushPermission) {
  if (!sessionsByLogin.has(login)) {
    sessionsByLogin.set(login, await backend.createSession(`${login}@dewly.test`));
  }
  await seedSession(page, sessionsByLogin.get(login), pushPermission);
}

export async function openAs(fixtures, login, path) {
  await seedLogin(fixtures, login);
  await fixtures.page.goto(path);
}

export async function openProduct({ page, backend }, name = "Cloud Water Cream", subpath = "") {
  const product = await backend.findProduct(name);
  await page.goto(`/products/${product.id}${subpath}`);
}

export async function openCreator({ page, backend }) {
  const creator = await backend.findCreator("Priya");
  await page.goto(`/creators/${creator.id}`);
}

export async function openSearch({ page }, query) {
  await page.goto("/search");
  await page.getByRole("searchbox").fill(query);
}

export async function openSettingsRow(fixtures, title) {
  await openAs(fixtures, "pro", "/settings");
  await getButton(fixtures.page, title).click();
}

export async function tapSave({ page }) {
  await page.goto("/");
  await getButton(page, "Save Pomlo Jelly Lip Oil").click();
}

export async function openPaywall(fixtures) {
  await seedLogin(fixtures, "full");
  await tapSave(fixtures);
}

export async function scrollToHeading({ page }, name) {
  await page.getByRole("heading", { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = "115px";
    heading.scrollIntoView();
  });
}
