import { screen } from "@testing-library/react-native";
import {
  createCreator,
  createPage,
  createProduct,
  createProUser,
  createUser,
} from "../support/factories";
import { replyWithError } from "../support/fake-api";
import { pressControl, renderApp } from "../support/render-app";

function renderCreator(values, { user, replies } = {}) {
  const creator = createCreator({
    mentionCount: 0,
    sponsoredMentionCount: 0,
    products: [],
    ...values,
  });
  return renderApp({
    path: "creators/creator-1",
    user,
    replies: { "GET /creators/creator-1": creator, ...replies },
  });
}

it("abbreviates the subscriber count", async () => {
  await renderCreator({ subscriberCount: 1_240_000 });

  expect(screen.getByText("1.24M")).toBeVisible();
});

it("says when the subscriber count is hidden", async () => {
  await renderCreator({ subscriberCount: null });

  expect(screen.getByText("Hidden")).toBeVisible();
});

it("never rounds the organic share up to 100%", async () => {
  await renderCreator({ mentionCount: 500, sponsoredMentionCount: 1 });

  expect(screen.getByText("99%")).toBeVisible();
});

it("dates and counts each pick", async () => {
  await renderCreator({ products: [createProduct({ mentionCount: 3 })] });

  expect(screen.getByText("Jan 7 · In 3 videos")).toBeVisible();
});

it("lets a lapsed subscriber unfollow", async () => {
  const replies = {
    "GET /me/follows": createPage([{ creator: createCreator() }]),
    "DELETE /me/follows/creator-1": {},
  };
  const { api } = await renderCreator({}, { user: createUser(), replies });

  await pressControl("Following Mina Park. Unfollow");

  expect(api.getRequests("DELETE /me/follows/creator-1")).toHaveLength(1);
});

it("opens the Paywall when Pro lapsed while the app was open", async () => {
  const { api } = await renderCreator({}, { user: createProUser() });
  api.replies["GET /me"] = createUser();
  api.replies["PUT /me/follows/creator-1"] = replyWithError(403, "pro_required");

  await pressControl("Follow Mina Park");

  expect(screen.getByText("Following comes with Dewly Pro:")).toBeVisible();
});
