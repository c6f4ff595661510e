import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { COLORS, type ThemeColors } from "@/constants/theme";
import { useRuntime } from "@/hooks/use-runtime";
import { rootNavigation } from "@/lib/navigation";
import { BackgroundSync } from "../background-sync";
import { createLinking } from "./linking";
import { RootStack } from "./root-stack";

function createTheme(baseTheme: Theme, colors: ThemeColors): Theme {
  const { primary, background, surface: card, foreground: text, border } = colors;
  return {
    ...baseTheme,
    colors: { primary, background, card, text, border, notification: primary },
  };
}

const lightTheme = createTheme(DefaultTheme, COLORS.light);
const darkTheme = createTheme(DarkTheme, COLORS.dark);

export function Navigation(): ReactElement {
  const { apiUrl } = useRuntime();
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const [linking] = useState(() => createLinking(apiUrl));
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
      {isReady && <BackgroundSync />}
    </NavigationContainer>
  );
}
