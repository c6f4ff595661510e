import { fireEvent, screen } from "@testing-library/react-native";
import { MS_PER_MINUTE } from "@/lib/time";
import { createPage, createProduct } from "../support/factories";
import { replyWithError, stallReply } from "../support/fake-api";
import { advanceTime, pressControl, renderApp, returnToForeground } from "../support/render-app";

function renderTrending(reply) {
  return renderApp({ replies: { "GET /products": reply } });
}

it("gives a card one label with its price, counts and sponsorship", async () => {
  const product = createProduct({
    id: "product-2",
    name: "Lip Oil",
    creatorCount: 7,
    mentionCount: 9,
    hasSponsoredMention: true,
  });

  await renderTrending(createPage([createProduct(), product]));

  expect(
    screen.getByLabelText("Acme Lip Oil, $20.00, 7 creators · 9 mentions, Sponsored"),
  ).toBeVisible();
});

it("shows a skeleton while loading", async () => {
  await renderTrending(stallReply);

  expect(screen.getByRole("progressbar")).toBeVisible();
});

it("says so when nothing is trending", async () => {
  await renderTrending(createPage([]));

  expect(screen.getByText("Nothing trending yet")).toBeVisible();
});

it("loads again after an error", async () => {
  const { api } = await renderTrending(replyWithError(500, "internal_error"));
  api.replies["GET /products"] = createPage([createProduct()]);

  await pressControl("Try again");

  expect(screen.getByText("Dew Serum")).toBeVisible();
});

it("requests the chosen category and sort", async () => {
  const { api } = await renderApp();

  await pressControl("Hair", "radio");
  await pressControl("Sort by Most loved");
  await pressControl("Price drop", "radio");

  expect(api.getRequests("GET /products").at(-1).query).toEqual({
    category: "hair",
    sort: "price_drop",
  });
});

it("shows a product once when two pages contain it", async () => {
  const secondPage = createPage([
    createProduct(),
    createProduct({ id: "product-3", name: "Hair Oil" }),
  ]);
  const firstPage = createPage(
    [createProduct(), createProduct({ id: "product-2", name: "Lip Oil" })],
    "cursor-2",
  );

  await renderTrending(({ query }) => (query.cursor ? secondPage : firstPage));

  expect(screen.getByText("Hair Oil")).toBeVisible();
  expect(screen.getAllByText("Dew Serum")).toHaveLength(1);
});

it("keeps a refresh that is in progress when the list reaches its end", async () => {
  const createFirstPage = (name) =>
    createPage(
      Array.from({ length: 100 }, (_, index) => createProduct({ id: `first-${index}`, name })),
      "cursor-2",
    );
  const { api } = await renderTrending(createFirstPage("Stale Serum"));
  const refreshDelayMs = 2000;
  api.replies["GET /products"] = async ({ query }) => {
    if (query.cursor) return createPage([]);
    await new Promise((resolve) => setTimeout(resolve, refreshDelayMs));
    return createFirstPage("Refreshed Serum");
  };
  await advanceTime(2 * MS_PER_MINUTE);
  await returnToForeground();

  fireEvent(screen.getAllByText("Stale Serum")[0], "endReached");
  await advanceTime(refreshDelayMs);

  expect(screen.getAllByText("Refreshed Serum")[0]).toBeVisible();
});

it("recovers from a rendering error", async () => {
  console.error.mockImplementationOnce(() => undefined);
  const { api } = await renderTrending(createPage([createProduct({ imageUrls: null })]));
  console.error.mockClear();
  api.replies["GET /products"] = createPage([createProduct()]);

  await pressControl("Try again");

  expect(screen.getByText("Dew Serum")).toBeVisible();
});
