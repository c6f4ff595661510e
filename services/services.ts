import type { ComponentType } from "react";
import type { Billing } from "./billing";
import type { HtmlViewProps } from "./html-view";
import type { Passkeys } from "./passkeys";
import type { Push } from "./push";

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The phone's own features, which need no server or store account. */
export interface DeviceServices {
  passkeys: Passkeys;
  secureStorage: SecureStorage;
  shareLink: (message: string, url: string) => Promise<unknown>;
  HtmlView: ComponentType<HtmlViewProps>;
}

/** Everything that the app takes from its environment. An entry point supplies it. */
export interface Services extends DeviceServices {
  apiUrl: string;
  billing: Billing;
  push: Push;
}
