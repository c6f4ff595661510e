import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createProduct } from "../support/factories";
import { replyWithError } from "../support/fake-api";
import { advanceTime, pressControl, renderApp, setNetworkConnected } from "../support/render-app";

it.each([
  ["refuses connections", () => Promise.reject(new TypeError("Network request failed"))],
  ["has no database", replyWithError(503, "service_unavailable")],
  ["is behind a failing proxy", () => new Response("<h1>Bad Gateway</h1>", { status: 502 })],
])("shows the cached list with the banner when the server %s", async (_failure, reply) => {
  await renderApp();
  await advanceTime(2000);
  screen.unmount();

  await renderApp({ replies: { "GET /products": reply, "GET /health": reply } });

  expect(screen.getByRole("alert")).toHaveTextContent(/Offline· Updated just now/);
  expect(screen.getByText("Dew Serum")).toBeVisible();
});

it("loads a screen by itself on reconnection", async () => {
  await renderApp({ replies: { "GET /products/product-1": createProduct() } });
  await setNetworkConnected(false);
  await pressControl(/^Acme Dew Serum/);
  expect(screen.getByText("Needs connection")).toBeVisible();

  await setNetworkConnected(true);

  expect(screen.getByText("Who mentioned it")).toBeVisible();
});

it("announces the offline toast to screen readers", async () => {
  await renderApp();
  await setNetworkConnected(false);

  await pressControl("Save Acme Dew Serum");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "You’re offline. Reconnect to save.",
  );
});
