import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AccessibilityInfo, AppState } from "react-native";
import type { ApiClient } from "../api/client";
import { readResponse } from "../api/read-response";
import { i18n } from "../i18n";
import { selectIsOffline, setServerReachable, useConnectionStore } from "../stores/connection";

const HEALTH_CHECK_INTERVAL_MS = 4000;

async function checkServerRecovery(api: ApiClient): Promise<void> {
  const { hasNetwork, isServerReachable } = useConnectionStore.getState();
  if (isServerReachable || !hasNetwork || !focusManager.isFocused()) return;
  const health = await readResponse(api.GET("/health")).catch(() => null);
  if (health) setServerReachable(true);
}

/**
 * Tells React Query when the app is online and in the foreground, so that queries pause and
 * resume by themselves. Returns the function that stops monitoring.
 */
export function startConnectionMonitor(api: ApiClient): () => void {
  // NetInfo's own reachability check calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeFromStore = useConnectionStore.subscribe((state) => {
    const isOffline = selectIsOffline(state);
    if (isOffline && onlineManager.isOnline()) {
      AccessibilityInfo.announceForAccessibility(i18n.t("offline.banner"));
    }
    onlineManager.setOnline(!isOffline);
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ hasNetwork: isConnected !== false });
    void checkServerRecovery(api);
  });
  const appStateSubscription = AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status === "active");
    // iOS delivers no network events to an app in the background.
    if (status === "active") void NetInfo.refresh();
  });
  const timer = setInterval(() => void checkServerRecovery(api), HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
