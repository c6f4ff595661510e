import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushToken } from "@/lib/api/generated";
import { i18n } from "@/lib/i18n";
import { PUSH_TYPES, type Push, type PushData, type PushPermission } from "./push";

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return "granted";
  // Android reports "denied" before the first request, so `canAskAgain` decides.
  return status.canAskAgain ? "undetermined" : "denied";
}

/** The server names a message's type as its channel. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const type of PUSH_TYPES) {
    await Notifications.setNotificationChannelAsync(type, {
      name: i18n.t(`alerts.${type}`),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function getToken(): Promise<PushToken> {
  await createAndroidChannels();
  const devicePushToken = await Notifications.getDevicePushTokenAsync();
  const token = String(devicePushToken.data);
  if (Platform.OS === "android") return { token, platform: "android" };

  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  const apnsEnvironment = environment === "development" ? "sandbox" : "production";
  return { token, platform: "ios", apnsEnvironment };
}

/** Returns null for a type that this version of the app does not know. */
function parsePushData(data: Record<string, unknown> | undefined): PushData | null {
  const type = PUSH_TYPES.find((knownType) => knownType === data?.type);
  return type && typeof data?.refId === "string" ? { type, refId: data.refId } : null;
}

function subscribeToTaps(handler: (data: PushData) => void): () => void {
  let lastDeliveryKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // A later alert for the same product can reuse the identifier, but not the date.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    Notifications.clearLastNotificationResponse();
    const data = parsePushData(notification.request.content.data);
    if (data) handler(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app may precede the subscription.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNativePush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its permission dialog only once a channel exists.
      await createAndroidChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings,
    getToken,
    onOpen: subscribeToTaps,
  };
}
