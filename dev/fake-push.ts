import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { z } from "zod";
import { pushDataSchema, type Push, type PushData, type PushPermission } from "@/services/push";
import { showPushBanner, showSystemDialog } from "./system-overlay-store";

const PERMISSION_KEY = "dewly.dev.push-permission";
const TOKEN_KEY = "dewly.dev.push-token";
const POLL_INTERVAL_MS = 1000;

const permissionSchema = z.enum(["granted", "denied", "undetermined"]).catch("undetermined");
const outboxSchema = z.object({
  messages: z.array(
    z.object({ id: z.coerce.string(), title: z.string(), body: z.string(), data: pushDataSchema }),
  ),
});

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
    for (const { data, ...message } of outboxSchema.parse(await response.json()).messages) {
      showPushBanner({ ...message, onPress: () => onOpen(data) });
    }
  }

  return {
    getPermission: async () => permissionSchema.parse(await AsyncStorage.getItem(PERMISSION_KEY)),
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
