import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNativePush } from "@/services/native-push";

jest.mock("expo-application", () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => "development",
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "token-1" }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const priceDrop = { type: "price_drop", refId: "product-1" };

function createResponse(data, date = 1) {
  return { notification: { date, request: { identifier: "notification-1", content: { data } } } };
}

function launchApp(launchResponse) {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  createNativePush().onOpen(handler);
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { handler, emitTap };
}

it("reports the tap that launched the app when no listener event fires", () => {
  const { handler } = launchApp(createResponse(priceDrop));

  expect(handler.mock.calls).toEqual([[priceDrop]]);
});

it("reports the launching tap once when the listener fires too", () => {
  const { handler, emitTap } = launchApp(createResponse(priceDrop));

  emitTap(createResponse(priceDrop));

  expect(handler).toHaveBeenCalledTimes(1);
});

it("reports a later notification that reuses an identifier", () => {
  const { handler, emitTap } = launchApp(createResponse(priceDrop, 1));

  emitTap(createResponse(priceDrop, 2));

  expect(handler).toHaveBeenCalledTimes(2);
});

it("ignores a notification of an unknown type", () => {
  const { handler } = launchApp(createResponse({ type: "survey" }));

  expect(handler).not.toHaveBeenCalled();
});

it("returns the native token, with the APNs environment on iOS", async () => {
  expect(await createNativePush().getToken()).toEqual(
    Platform.select({
      ios: { token: "token-1", platform: "ios", apnsEnvironment: "sandbox" },
      android: { token: "token-1", platform: "android" },
    }),
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNativePush().getPermission()).toBe(expected);
});
