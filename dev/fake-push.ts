import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import type { Push, PushData, PushPermission } from "@/services/push";
import { showPushBanner, showSystemDialog } from "./system-overlay-store";

const PERMISSION_KEY = "dewly.dev.push-permission";
const TOKEN_KEY = "dewly.dev.push-token";
const POLL_INTERVAL_MS = 1000;

interface OutboxReply {
  messages: { id: string; title: string; body: string; data: PushData }[];
}

async function getPermission(): Promise<PushPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return permission === "granted" || permission === "denied" ? permission : "undetermined";
}

async function askForPermission(title: string): Promise<PushPermission> {
  const choice = await showSystemDialog(title, "Allow Dewly to send notifications?", [
    "Allow",
    "Deny",
  ]);
  const permission = choice === "Allow" ? "granted" : "denied";
  await AsyncStorage.setItem(PERMISSION_KEY, permission);
  return permission;
}

/** Shows the messages in the dev server's push outbox as banners. */
export function createFakePush(standInUrl: string): Push {
  async function showNewMessages(onOpen: (data: PushData) => void): Promise<void> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (!token) return;
    // While the server is unreachable, messages wait in its outbox.
    const response = await fetch(`${standInUrl}/push/${token}`).catch(() => null);
    if (!response?.ok) return;
    // The outbox is not part of the API, so its reply has no generated type.
    const { messages } = (await response.json()) as OutboxReply;
    for (const { data, ...message } of messages) {
      showPushBanner({ ...message, onPress: () => onOpen(data) });
    }
  }

  return {
    getPermission,
    requestPermission: () => askForPermission("Notifications"),
    async openSettings() {
      // On a phone, the app goes to the background while the system's settings are open.
      focusManager.setFocused(false);
      await askForPermission("System settings");
      focusManager.setFocused(true);
    },
    async getToken() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? Math.random().toString(16).slice(2);
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return { token, platform: "ios", apnsEnvironment: "sandbox" };
    },
    onOpen(handler) {
      const timer = setInterval(() => void showNewMessages(handler), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
