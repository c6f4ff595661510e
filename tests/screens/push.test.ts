import { screen } from "@testing-library/react-native";
import { createProduct, createUser, createVideo } from "../support/factories";
import { renderApp } from "../support/render-app";

it.each([
  [{ type: "price_drop", refId: "product-1" }, "Who mentioned it"],
  [{ type: "creator_post", refId: "video-1" }, "In this video"],
])(
  "opens the target of the push that launched the app, once: %j",
  async (data, expectedHeading) => {
    const push = { onOpen: (handler) => handler(data) };

    await renderApp({
      push,
      replies: { "GET /products/product-1": createProduct(), "GET /videos/video-1": createVideo() },
    });

    expect(screen.getAllByText(expectedHeading, { includeHiddenElements: true })).toHaveLength(1);
  },
);

it.each([
  ["granted", 1],
  ["denied", 0],
])("with permission %s, sends the device token %i times", async (permission, expectedCount) => {
  const { api } = await renderApp({
    user: createUser(),
    push: { getPermission: async () => permission },
  });

  expect(api.getRequests("PUT /me/push-token")).toHaveLength(expectedCount);
});
