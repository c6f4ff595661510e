import { createApiClient } from "@/lib/api/client";
import { readResponse } from "@/lib/api/read-response";
import { createSessionStore } from "@/lib/stores/session";
import { API_URL, installFakeApi, replyWithError } from "../support/fake-api";

const REFRESH_ROUTE = "POST /auth/refresh";
const newTokens = { accessToken: "access-2", refreshToken: "refresh-2" };
const refuseRequest = replyWithError(401, "unauthorized");

function createExpiredClient(refreshReply = newTokens) {
  const sessionStore = createSessionStore({ setItem: async () => undefined });
  sessionStore.setState({
    session: { userId: "user-1", accessToken: "access-1", refreshToken: "refresh-1" },
  });
  const onSessionExpired = jest.fn();
  const server = installFakeApi({
    [REFRESH_ROUTE]: refreshReply,
    "PATCH /me": ({ authorization, body }) =>
      authorization === "Bearer access-2" ? body : refuseRequest(),
  });
  const api = createApiClient({ baseUrl: API_URL, sessionStore, onSessionExpired });
  const sendRequest = () => readResponse(api.PATCH("/me", { body: { notifyPriceDrops: false } }));
  return { server, sessionStore, onSessionExpired, sendRequest };
}

beforeAll(() => jest.useRealTimers());

it("repeats a request, with its body, after refreshing", async () => {
  const { sendRequest } = createExpiredClient();

  expect(await sendRequest()).toEqual({ notifyPriceDrops: false });
});

it("shares one refresh between concurrent requests", async () => {
  const { server, sendRequest } = createExpiredClient();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it("ends the session when the refresh is refused", async () => {
  const { sessionStore, onSessionExpired, sendRequest } = createExpiredClient(refuseRequest);

  await expect(sendRequest()).rejects.toMatchObject({ code: "unauthorized" });

  expect(sessionStore.getState().session).toBeNull();
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it("keeps the session when the refresh gets no reply", async () => {
  const { sessionStore, sendRequest } = createExpiredClient(() =>
    Promise.reject(new Error("timed out")),
  );

  await expect(sendRequest()).rejects.toMatchObject({ code: "unreachable" });

  expect(sessionStore.getState().session.refreshToken).toBe("refresh-1");
});

it("does not repeat a request as another account that signed in meanwhile", async () => {
  const { server, sessionStore, sendRequest } = createExpiredClient(() => {
    sessionStore.setState({ session: { userId: "user-2", ...newTokens } });
    return newTokens;
  });

  await expect(sendRequest()).rejects.toMatchObject({ code: "unauthorized" });

  expect(server.getRequests("PATCH /me")).toHaveLength(1);
});
