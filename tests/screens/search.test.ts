import { screen } from "@testing-library/react-native";
import { createProduct } from "../support/factories";
import { stallReply } from "../support/fake-api";
import { advanceTime, pressControl, renderApp, typeText } from "../support/render-app";

const FIELD_LABEL = "Search products, brands and creators";

function createResults(...names) {
  return { creators: [], products: names.map((name) => createProduct({ id: name, name })) };
}

function renderSearch(getReply) {
  return renderApp({
    path: "search",
    replies: { "GET /search": ({ query }) => getReply(query.q) },
  });
}

it("searches from the second character", async () => {
  const { api } = await renderSearch(() => createResults());

  await typeText(FIELD_LABEL, "l");
  await typeText(FIELD_LABEL, " li ");

  expect(api.getRequests("GET /search")).toMatchObject([{ query: { q: "li" } }]);
});

it("says when nothing matches", async () => {
  await renderSearch(() => createResults());

  await typeText(FIELD_LABEL, "lawnmower");

  expect(screen.getByText("No products found.")).toBeVisible();
});

it("keeps earlier results up while the next ones load", async () => {
  await renderSearch((query) => (query === "li" ? createResults("Lip Oil") : stallReply()));
  await typeText(FIELD_LABEL, "li");

  await typeText(FIELD_LABEL, "lips");

  expect(screen.getByText("Lip Oil")).toBeVisible();
});

it("never replaces newer results with a late reply", async () => {
  const delayReply = () =>
    new Promise((resolve) => setTimeout(resolve, 3000, createResults("Liner")));
  await renderSearch((query) => (query === "li" ? delayReply() : createResults("Lipstick")));
  await typeText(FIELD_LABEL, "li");
  await typeText(FIELD_LABEL, "lips");

  await advanceTime(4000);

  expect(screen.getByText("Lipstick")).toBeVisible();
  expect(screen.queryByText("Liner")).toBeNull();
});

it("remembers a query whose result was opened", async () => {
  await renderSearch(() => createResults("Lip Oil"));
  await typeText(FIELD_LABEL, "lip");

  await pressControl(/^Acme Lip Oil/);
  await pressControl("Back");
  await pressControl("Clear search");

  expect(screen.getByRole("button", { name: "lip" })).toBeVisible();
});
