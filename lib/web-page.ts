import { openBrowserAsync } from "expo-web-browser";
import { i18n } from "./i18n";
import { showToast } from "./stores/toast";

export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(() => {
    showToast({ icon: "alert-circle", message: i18n.t("errors.openLink") });
  });
}
