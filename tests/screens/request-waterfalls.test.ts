import { act } from "@testing-library/react-native";
import { rootNavigation } from "@/lib/navigation";
import {
  createCreator,
  createMention,
  createPage,
  createProduct,
  createProUser,
  createVideo,
} from "../support/factories";
import { advanceTime, renderApp } from "../support/render-app";

const mentions = [createMention()];
const replies = {
  "GET /products/product-1": createProduct({ mentions }),
  "GET /videos/video-1": createVideo({ mentions }),
  "GET /creators": createPage([createCreator()]),
  "GET /creators/creator-1": createCreator({ mentionCount: 1, products: [createProduct()] }),
  "GET /me/feed": createPage([createVideo({ mentions })]),
  "GET /me/passkeys": createPage([]),
};

it.each([
  ["Product", { id: "product-1" }, ["GET /products/product-1"]],
  ["Video", { id: "video-1" }, ["GET /videos/video-1"]],
  ["Creator", { id: "creator-1" }, ["GET /creators/creator-1"]],
  ["Passkeys", undefined, ["GET /me/passkeys"]],
  ["Tabs", { screen: "Search" }, ["GET /creators"]],
  ["Tabs", { screen: "Following" }, ["GET /me/feed"]],
  ["Tabs", { screen: "Saved" }, []],
  ["Tabs", { screen: "Settings" }, []],
])("opens %s %j with at most one request", async (screenName, params, expectedRoutes) => {
  const { api } = await renderApp({ user: createProUser(), replies });
  const launchRequestCount = api.requests.length;

  act(() => rootNavigation.navigate(screenName, params));
  await advanceTime();

  expect(api.requests.slice(launchRequestCount).map(({ route }) => route)).toEqual(expectedRoutes);
});
