import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { FONT_FAMILIES } from "@/constants/theme";
import { useUserId } from "@/hooks/account/use-user-id";
import { useRuntime } from "@/hooks/use-runtime";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { playSelectionHaptic } from "@/lib/haptics";
import type { TabParamList } from "@/lib/navigation";
import { queryKeys } from "@/lib/query/keys";
import { FollowingScreen } from "../screens/following-screen";
import { SavedScreen } from "../screens/saved-screen";
import { SearchScreen } from "../screens/search-screen";
import { SettingsScreen } from "../screens/settings-screen";
import { TrendingScreen } from "../screens/trending-screen";

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Trending: "flame",
  Search: "search",
  Saved: "heart",
  Following: "people",
  Settings: "settings",
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const userId = useUserId();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  function handleTabPress(): void {
    playSelectionHaptic();
    // Tabs stay mounted, so nothing else refreshes a tab that the user returns to.
    void queryClient.refetchQueries({
      queryKey: queryKeys.account(userId),
      type: "active",
      stale: true,
    });
  }

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: handleTabPress }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES["body-medium"],
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[name]} size={24} color="primary" />
          ) : (
            <Icon name={`${TAB_ICONS[name]}-outline`} size={24} color="secondary" />
          ),
      })}
    >
      <Tab.Screen name="Trending" component={TrendingScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Following" component={FollowingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
