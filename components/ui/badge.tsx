import type { ReactElement } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
  surface: {
    container: "border border-border bg-surface py-0.5",
    text: "text-secondary",
    iconColor: "secondary",
  },
  neutral: { container: "bg-surface-variant", text: "text-secondary", iconColor: "secondary" },
  primary: { container: "bg-primary-container", text: "text-primary", iconColor: "primary" },
  organic: { container: "bg-organic-container", text: "text-organic", iconColor: "organic" },
  sponsored: {
    container: "bg-sponsored-container",
    text: "text-sponsored",
    iconColor: "sponsored",
  },
} as const;

interface BadgeProps {
  text: string;
  tone: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ text, tone, icon }: BadgeProps): ReactElement {
  const style = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-1 rounded-full px-[7px] py-[3px]",
        style.container,
      )}
    >
      {icon && <Icon name={icon} size={12} color={style.iconColor} />}
      <Text className={mergeClassNames("font-body-semibold text-label", style.text)}>{text}</Text>
    </View>
  );
}
