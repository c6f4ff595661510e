import { useColorScheme } from "react-native";
import { COLORS, type ThemeColors } from "@/constants/theme";

export function useThemeColors(): ThemeColors {
  return useColorScheme() === "dark" ? COLORS.dark : COLORS.light;
}
