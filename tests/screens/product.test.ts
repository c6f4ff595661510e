import { screen } from "@testing-library/react-native";
import { createMention, createOffer, createProduct } from "../support/factories";
import { stallReply } from "../support/fake-api";
import { pressControl, renderApp } from "../support/render-app";

function renderProduct(values) {
  return renderApp({
    path: "products/product-1",
    replies: { "GET /products/product-1": createProduct(values) },
  });
}

it("shows the tapped card's photo and title before the reply arrives", async () => {
  await renderApp({ replies: { "GET /products/product-1": stallReply } });

  await pressControl(/^Acme Dew Serum/);

  expect(screen.getByRole("heading", { name: "Dew Serum" })).toBeVisible();
  expect(screen.getByLabelText("Acme Dew Serum, photo 1 of 1")).toBeVisible();
});

it("gives the reason for a Sponsored badge", async () => {
  await renderProduct({
    mentions: [createMention({ sponsorship: { reason: "gifted_by_brand" } })],
  });

  expect(screen.getByText("Jan 7 · Gifted by the brand")).toBeVisible();
});

it("counts a creator's repeat mentions", async () => {
  await renderProduct({ mentions: [createMention({ creatorVideoCount: 3 })] });

  expect(screen.getByText("Jan 7 · In 3 of their videos")).toBeVisible();
});

it("invents no time for an untimed mention", async () => {
  await renderProduct({ mentions: [createMention({ timestampSec: null })] });

  expect(screen.getByText("Listed in the description")).toBeVisible();
});

it("shows the affiliate note beside the outdated note", async () => {
  await renderProduct({
    offers: [createOffer(), createOffer({ id: "offer-2", isAffiliate: true, isOutdated: true })],
  });

  expect(screen.getByText("Affiliate link")).toBeVisible();
  expect(screen.getByText("price may be outdated")).toBeVisible();
});

it("opens the score's arithmetic", async () => {
  const terms = [{ type: "organic_creators", count: 4, weight: 3 }];
  await renderProduct({ scoreBreakdown: { terms, recencyFactor: 0.5 } });

  await pressControl(/^Love score/);

  expect(screen.getByText("+ 12")).toBeVisible();
  expect(screen.getByText("× 0.5")).toBeVisible();
});

it("says that there is no recent mention in place of a score", async () => {
  await renderProduct({ scoreBreakdown: null, loveScore: 0 });

  expect(screen.getByText("No recent mentions")).toBeVisible();
});

it("filters the full list of mentions on the server", async () => {
  const { api } = await renderProduct({ mentionCount: 9, sponsoredMentionCount: 2 });

  await pressControl("Show all 9 mentions");
  await pressControl("Sponsored 2", "radio");

  expect(api.getRequests("GET /products/product-1/mentions").at(-1).query).toEqual({
    filter: "sponsored",
  });
});

it("shares the product's link", async () => {
  const { services } = await renderProduct();

  await pressControl("Share");

  expect(services.shareLink).toHaveBeenCalledWith(
    "See which creators use Acme Dew Serum, on Dewly.",
    "https://api.dewly.example/share/products/product-1",
  );
});

it.each(["products", "creators", "videos"])(
  "leads from an unknown id in a %s link to Trending",
  async (path) => {
    await renderApp({ path: `${path}/unknown` });

    await pressControl("Browse trending");

    expect(screen.getByRole("heading", { name: "Trending" })).toBeVisible();
  },
);
