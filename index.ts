import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { App } from "@/app/app";
import { getStoreBillingModule } from "@/modules/store-billing";
import { deviceServices } from "@/services/device-services";
import { createNativeBilling } from "@/services/native-billing";
import { createNativePush } from "@/services/native-push";
import type { Services } from "@/services/services";

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== "string") throw new Error("API_URL must be set when the app is built");

const services: Services = {
  ...deviceServices,
  apiUrl: new URL(apiUrl).origin,
  billing: createNativeBilling(getStoreBillingModule()),
  push: createNativePush(),
};

registerRootComponent(() => createElement(App, { services }));
