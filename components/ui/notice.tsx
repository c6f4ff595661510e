import type { ReactElement } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
  neutral: { container: "bg-surface-variant", text: "text-foreground", iconColor: "foreground" },
  caution: { container: "bg-sponsored-container", text: "text-sponsored", iconColor: "sponsored" },
} as const;

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
}

export function Notice({ icon, title, message, tone = "neutral" }: NoticeProps): ReactElement {
  const style = TONES[tone];
  return (
    <View
      accessible
      className={mergeClassNames("flex-row items-center gap-2.5 rounded-2xl p-3", style.container)}
    >
      <Icon name={icon} size={18} color={style.iconColor} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="smallStrong" className={style.text}>
            {title}
          </Text>
        )}
        <Text variant="small" className={style.text}>
          {message}
        </Text>
      </View>
    </View>
  );
}
