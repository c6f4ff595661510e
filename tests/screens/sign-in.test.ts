import { screen } from "@testing-library/react-native";
import { createUser } from "../support/factories";
import { replyWithError } from "../support/fake-api";
import { advanceTime, pressControl, renderApp, typeText } from "../support/render-app";

const SAVE_ROUTE = "PUT /me/saved/product-1";
const signInResult = {
  user: createUser(),
  accessToken: "access-1",
  refreshToken: "refresh-1",
  isNewUser: false,
};

async function openSignIn(replies) {
  const app = await renderApp({
    replies: {
      "POST /auth/email/start": {},
      "POST /auth/email/verify": signInResult,
      "GET /me": createUser(),
      [SAVE_ROUTE]: {},
      ...replies,
    },
  });
  await pressControl("Save Acme Dew Serum");
  return app;
}

async function requestCode(email = "ada@example.com") {
  await typeText("Email", email);
  await pressControl("Email me a code");
}

async function signIn() {
  await requestCode();
  await typeText("6-digit code", "482915");
}

it("names the blocked product", async () => {
  await openSignIn();

  expect(screen.getByText("We’ll tell you when Dew Serum drops in price.")).toBeVisible();
});

it("explains an invalid address", async () => {
  await openSignIn({ "POST /auth/email/start": replyWithError(400, "invalid_request") });

  await requestCode("ada@");

  expect(screen.getByText("Enter an email address like ada@example.com")).toBeVisible();
});

it("submits a pasted code with the trimmed address", async () => {
  const { api } = await openSignIn();
  await requestCode(" ada@example.com ");

  await typeText("6-digit code", "482 915");

  expect(api.getRequests("POST /auth/email/verify")).toMatchObject([
    { body: { email: "ada@example.com", code: "482915" } },
  ]);
});

it("shows Code not valid for a refused code", async () => {
  await openSignIn({ "POST /auth/email/verify": replyWithError(400, "invalid_code") });

  await signIn();

  expect(screen.getByText("Code not valid")).toBeVisible();
});

it("offers a new code after 30 seconds", async () => {
  const { api } = await openSignIn();
  await requestCode();
  expect(screen.getByText("Send a new code in 0:30")).toBeVisible();

  await advanceTime(30_000);
  await pressControl("Send a new code");

  expect(api.getRequests("POST /auth/email/start")).toHaveLength(2);
});

it("keeps the tokens in secure storage", async () => {
  const { services } = await openSignIn();

  await signIn();

  expect(services.secureStorage.setItem).toHaveBeenLastCalledWith(
    "dewly.session",
    expect.stringContaining("refresh-1"),
  );
});

it("resumes the blocked save exactly once", async () => {
  const { api } = await openSignIn();

  await signIn();

  expect(api.getRequests(SAVE_ROUTE)).toMatchObject([{ authorization: "Bearer access-1" }]);
});

it("resumes the save when the code is accepted on a retry", async () => {
  const failRequest = () => Promise.reject(new Error("timed out"));
  const { api } = await openSignIn({
    "POST /auth/email/verify": failRequest,
    "GET /health": failRequest,
  });
  await signIn();
  api.replies["POST /auth/email/verify"] = signInResult;

  await pressControl("Try again");

  expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it("resumes the save when a new user closes the passkey offer", async () => {
  const { api } = await openSignIn({
    "POST /auth/email/verify": { ...signInResult, isNewUser: true },
  });
  await signIn();

  await pressControl("Close");

  expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it("continues to the Paywall when the account is at its limit", async () => {
  await openSignIn({ [SAVE_ROUTE]: replyWithError(403, "save_limit_reached") });

  await signIn();

  expect(screen.getByText("Room for every favorite")).toBeVisible();
});

it("discards the save when dismissed", async () => {
  const { api } = await openSignIn();
  await pressControl("Close");

  await pressControl(/Settings/, /button|tab/);
  await pressControl("Sign in");
  await signIn();

  expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
});
