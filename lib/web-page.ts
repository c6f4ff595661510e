import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { create } from "zustand";
import { i18n } from "./i18n";
import { showToast } from "./stores/toast";

/** True while iOS shows the browser over the app. On Android the browser is another activity. */
export const useIsWebPageOpen = create(() => false);

export function openWebPage(url: string): void {
  if (useIsWebPageOpen.getState()) return;
  useIsWebPageOpen.setState(true);
  openBrowserAsync(url)
    .catch(() => showToast({ icon: "alert-circle", message: i18n.t("errors.openLink") }))
    .finally(() => useIsWebPageOpen.setState(false));
}

export function closeWebPage(): void {
  if (useIsWebPageOpen.getState()) void dismissBrowser();
}
