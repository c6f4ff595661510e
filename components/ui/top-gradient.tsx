import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

/** Fades from `color` at its parent's top edge to transparent. */
export function TopGradient({ color, height }: { color: ColorName; height: number }): ReactElement {
  const hexColor = useThemeColors()[color];
  return (
    <LinearGradient
      colors={[hexColor, `${hexColor}00`]}
      style={{ position: "absolute", top: 0, left: 0, right: 0, height, pointerEvents: "none" }}
    />
  );
}
