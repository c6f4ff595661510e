import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createProUser, createPurchase, createUser, createVideo } from "../support/factories";
import { replyWithError, stallReply } from "../support/fake-api";
import { advanceTime, pressControl, renderApp, setNetworkConnected } from "../support/render-app";

const FOLLOW_ROUTE = "PUT /me/follows/creator-1";
const GRANT_ROUTE = "POST /me/entitlement";
const SUBSCRIBE_TITLE = "Subscribe for $30.00 a year";

async function openPaywall(billing, grantReply = createProUser()) {
  const replies = {
    "GET /videos/video-1": createVideo(),
    [GRANT_ROUTE]: grantReply,
    [FOLLOW_ROUTE]: {},
  };
  const app = await renderApp({ path: "videos/video-1", user: createUser(), billing, replies });
  await pressControl("Follow Mina Park");
  return app;
}

function createStore(purchase = createPurchase()) {
  return {
    purchase: jest.fn(async () => ({ status: "purchased", purchase })),
    restore: async () => [purchase],
  };
}

it("shows a skeleton while plans load", async () => {
  await openPaywall({ getPlans: stallReply });

  expect(screen.getByRole("progressbar")).toBeVisible();
});

it("says when the store has no plans", async () => {
  await openPaywall({ getPlans: () => Promise.reject(new Error("store is unavailable")) });

  expect(screen.getByText("Plans aren’t available right now.")).toBeVisible();
});

it("computes the annual saving from the store's prices", async () => {
  await openPaywall();

  expect(screen.getByRole("radio", { name: "Annual, $30.00 / year, Save 50%" })).toBeChecked();
});

it("buys the selected plan for the signed-in account", async () => {
  const store = createStore();
  await openPaywall(store);

  await pressControl(/^Monthly/, "radio");
  await pressControl("Subscribe for $5.00 a month");

  expect(store.purchase).toHaveBeenCalledWith("monthly", "user-1");
});

it("resumes the blocked follow exactly once", async () => {
  const { api } = await openPaywall(createStore());

  await pressControl(SUBSCRIBE_TITLE);

  expect(api.getRequests(FOLLOW_ROUTE)).toHaveLength(1);
});

it.each([
  ["granted", createProUser(), 1],
  ["refused", replyWithError(422, "receipt_invalid"), 0],
  ["not answered", stallReply, 0],
])(
  "finishes a purchase only if it was granted: %s",
  async (_outcome, grantReply, expectedCallCount) => {
    const purchase = createPurchase();
    await openPaywall(createStore(purchase), grantReply);

    await pressControl(SUBSCRIBE_TITLE);

    expect(purchase.finish).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it.each([
  ["cancelled", "Purchase cancelled. You weren’t charged."],
  ["pending", /waiting for approval/],
])("explains a %s purchase", async (status, expectedText) => {
  await openPaywall({ purchase: async () => ({ status }) });

  await pressControl(SUBSCRIBE_TITLE);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("explains a refused receipt", async () => {
  await openPaywall(createStore(), replyWithError(422, "subscription_inactive"));

  await pressControl(SUBSCRIBE_TITLE);

  expect(screen.getByText(/didn’t confirm an active subscription/)).toBeVisible();
});

it("keeps the follow pending after the server timed out", async () => {
  const { api } = await openPaywall(createStore(), replyWithError(503, "service_unavailable"));
  await pressControl(SUBSCRIBE_TITLE);
  api.replies[GRANT_ROUTE] = createProUser();

  await pressControl("Restore purchases");

  expect(api.getRequests(FOLLOW_ROUTE)).toHaveLength(1);
});

it("resumes the follow when a pending purchase completes", async () => {
  const { api, services } = await openPaywall({ purchase: async () => ({ status: "pending" }) });
  await pressControl(SUBSCRIBE_TITLE);
  const [reportPurchase] = services.billing.onPurchase.mock.lastCall;

  reportPurchase(createPurchase());
  await advanceTime();

  expect(api.getRequests(FOLLOW_ROUTE)).toHaveLength(1);
});

it.each([
  ["nothing to restore", async () => [], /has no active Dewly Pro subscription/],
  ["a failed restore", () => Promise.reject(new Error("store is unavailable")), /couldn’t restore/],
])("explains %s", async (_outcome, restore, expectedText) => {
  await openPaywall({ restore });

  await pressControl("Restore purchases");

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("refuses to buy offline", async () => {
  await openPaywall(createStore());
  await setNetworkConnected(false);

  await pressControl(SUBSCRIBE_TITLE);

  expect(screen.getByText("You’re offline. Reconnect to subscribe.")).toBeVisible();
});

it("sends an unfinished purchase again at launch", async () => {
  const purchase = createPurchase();
  const billing = { getUnfinishedPurchases: async () => [purchase] };

  await renderApp({ user: createUser(), billing, replies: { [GRANT_ROUTE]: createProUser() } });

  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

it("stays online when the store is down for an unfinished purchase", async () => {
  const billing = { getUnfinishedPurchases: async () => [createPurchase()] };
  const replies = { [GRANT_ROUTE]: replyWithError(503, "service_unavailable") };

  await renderApp({ user: createUser(), billing, replies });

  expect(screen.queryByText("Offline")).toBeNull();
});

it("closes when a link opens another screen", async () => {
  await openPaywall();
  const [, openUrl] = Linking.addEventListener.mock.lastCall;

  act(() => openUrl({ url: "https://api.dewly.example/share/products/unknown" }));
  await advanceTime();
  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "Trending" })).toBeVisible();
});
