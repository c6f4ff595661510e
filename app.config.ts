import type { ExpoConfig } from "expo/config";
import { applicationId, scheme } from "./constants/app.json";
import { version } from "./package.json";

const BRAND_COLOR = "#A3234C";

const environment: Record<string, string | undefined> = process.env;
// A release build needs API_URL. A development build gets its address from the dev entry.
const apiUrl = environment.API_URL;
const linkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];
const buildNumber = environment.BUILD_NUMBER ?? "1";

export default {
  name: "Dewly",
  slug: "dewly",
  scheme,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/share/" }],
    })),
  },
  plugins: [
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#FBF7F4",
        dark: { backgroundColor: "#161113" },
      },
    ],
  ],
  extra: { apiUrl },
} satisfies ExpoConfig;
