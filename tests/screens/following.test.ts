import { screen } from "@testing-library/react-native";
import {
  createCreator,
  createMention,
  createPage,
  createProUser,
  createUser,
  createVideo,
} from "../support/factories";
import { renderApp } from "../support/render-app";

const follows = createPage([{ creator: createCreator() }]);

it.each([
  ["a guest", undefined],
  ["a free user", createUser()],
])("shows %s the upsell", async (_userType, user) => {
  await renderApp({ path: "following", user });

  expect(screen.getByRole("button", { name: "See Dewly Pro" })).toBeVisible();
});

it("shows a lapsed subscriber their paused follows", async () => {
  await renderApp({
    path: "following",
    user: createUser(),
    replies: { "GET /me/follows": follows },
  });

  expect(screen.getByText("Your follows are paused")).toBeVisible();
  expect(screen.getByRole("button", { name: "Mina Park" })).toBeVisible();
});

it("invites a Pro user without follows to follow someone", async () => {
  await renderApp({
    path: "following",
    user: createProUser(),
    replies: { "GET /me/feed": createPage([]) },
  });

  expect(screen.getByText("Follow creators to see new picks.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Find creators" })).toBeVisible();
});

it("badges a feed product by that video's mention", async () => {
  const video = createVideo({
    mentions: [createMention({ sponsorship: { reason: "paid_promotion" } })],
  });

  await renderApp({
    path: "following",
    user: createProUser(),
    replies: { "GET /me/feed": createPage([video]) },
  });

  expect(screen.getByLabelText("Acme Dew Serum, $20.00, Sponsored")).toBeVisible();
});
