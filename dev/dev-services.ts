import Constants from "expo-constants";
import { Platform } from "react-native";
import { deviceServices } from "@/services/device-services";
import type { Services } from "@/services/services";
import { browserServices } from "./browser-services";
import { createFakeBilling } from "./fake-billing";
import { createFakePush } from "./fake-push";

const DEFAULT_API_PORT = 4000;

/** The dev server runs on the machine that serves the bundle. */
function getServerAddress(): { hostname: string; port: number } {
  if (Platform.OS !== "web") {
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
    return { hostname, port: DEFAULT_API_PORT };
  }
  // End-to-end tests run their own server, and store its port here.
  const port = Number(localStorage.getItem("dewly.dev.api-port") ?? DEFAULT_API_PORT);
  return { hostname: location.hostname, port };
}

export function createDevServices(): Services {
  const { hostname, port } = getServerAddress();
  return {
    ...(Platform.OS === "web" ? browserServices : deviceServices),
    apiUrl: `http://${hostname}:${port}`,
    billing: createFakeBilling(),
    push: createFakePush(`http://${hostname}:${port + 1}`),
  };
}
