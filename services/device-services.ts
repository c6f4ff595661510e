import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { Platform, Share } from "react-native";
import { NativeHtmlView } from "./native-html-view";
import { nativePasskeys } from "./native-passkeys";
import type { DeviceServices } from "./services";

function shareLink(message: string, url: string): Promise<unknown> {
  // Android's share sheet ignores `url`.
  return Share.share(Platform.OS === "ios" ? { message, url } : { message: `${message} ${url}` });
}

export const deviceServices: DeviceServices = {
  passkeys: nativePasskeys,
  secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  shareLink,
  HtmlView: NativeHtmlView,
};
