import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { showErrorToast } from "@/lib/write-feedback";
import { useIsOffline } from "./use-is-offline";
import { useThemeColors } from "./use-theme-colors";

export type Refetch = (options: { throwOnError: true }) => Promise<unknown>;

/** Returns the props of a RefreshControl that spins for a pull, and not for background fetches. */
export function usePullToRefresh(refetch: Refetch): RefreshControlProps {
  const colors = useThemeColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await refetch({ throwOnError: true }).catch(showErrorToast);
    setIsRefreshing(false);
  }

  return {
    // Offline, the fetch stays paused until the connection is back.
    refreshing: isRefreshing && !isOffline,
    onRefresh: () => void refreshData(),
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
