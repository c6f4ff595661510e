import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { createProUser, createUser } from "../support/factories";
import { replyWithError } from "../support/fake-api";
import { pressControl, renderApp, returnToForeground } from "../support/render-app";

function renderSettings(options) {
  return renderApp({ path: "settings", user: createUser(), ...options });
}

it("opens the server's legal pages for a guest", async () => {
  await renderSettings({ user: undefined });

  await pressControl("Privacy Policy");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://api.dewly.example/privacy");
});

it("shows when Pro ends", async () => {
  await renderSettings({ user: createProUser() });

  expect(screen.getByText("Pro until Jan 9, 2028")).toBeVisible();
});

it("opens the store's subscription page", async () => {
  const { services } = await renderSettings();

  await pressControl("Manage subscription");

  expect(services.billing.openManage).toHaveBeenCalledTimes(1);
});

it("reverts a switch that the server did not store", async () => {
  await renderSettings({ replies: { "PATCH /me": replyWithError(500, "internal_error") } });

  await pressControl("Price drops", "switch");

  expect(screen.getByRole("switch", { name: "Price drops" })).toBeChecked();
  expect(screen.getByText("That didn’t work. Please try again.")).toBeVisible();
});

it("rechecks a denied push permission on return", async () => {
  const { services } = await renderSettings({ push: { getPermission: async () => "denied" } });
  expect(screen.getByText("Open settings")).toBeVisible();
  services.push.getPermission = async () => "granted";

  await returnToForeground();

  expect(screen.queryByText("Open settings")).toBeNull();
});

it("ends the session on the server at sign-out", async () => {
  const { api } = await renderSettings({ replies: { "POST /auth/sign-out": {} } });

  await pressControl("Sign out");

  expect(api.getRequests("POST /auth/sign-out")).toMatchObject([
    { body: { refreshToken: "refresh-1" } },
  ]);
});

it("warns that deletion does not cancel a subscription", async () => {
  await renderSettings();

  await pressControl("Delete account");

  expect(screen.getByText("This doesn’t cancel a subscription.")).toBeVisible();
});

it("signs out after deletion", async () => {
  await renderSettings({ replies: { "DELETE /me": {} } });

  await pressControl("Delete account");
  await pressControl("Delete my account");

  expect(screen.getByText("You’re browsing as a guest")).toBeVisible();
});

it("closes the deletion sheet when the session expires", async () => {
  const refuseRequest = replyWithError(401, "unauthorized");
  await renderSettings({
    replies: { "DELETE /me": refuseRequest, "POST /auth/refresh": refuseRequest },
  });
  await pressControl("Delete account");

  await pressControl("Delete my account");

  expect(screen.getByText("Sign in again")).toBeVisible();
  expect(screen.queryByText("Delete my account", { includeHiddenElements: true })).toBeNull();
});

it("lists passkeys", async () => {
  const passkey = {
    id: "passkey-1",
    name: "iPhone",
    createdAt: "2027-01-02T12:00:00Z",
    lastUsedAt: null,
  };
  await renderSettings({ replies: { "GET /me/passkeys": { items: [passkey] } } });

  await pressControl("Passkeys");

  expect(screen.getByText("Added Jan 2")).toBeVisible();
});

it("explains what Organic means", async () => {
  await renderSettings();

  await pressControl("About and disclosures");

  expect(screen.getByText(/“Organic” means we found no disclosure/)).toBeVisible();
});
