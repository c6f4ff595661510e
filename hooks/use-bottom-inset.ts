import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The space that a screen must leave for the home bar. Inside the tabs, the tab bar leaves it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : insets.bottom;
}
