import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
