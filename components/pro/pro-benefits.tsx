import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const BENEFITS = [
  { id: "saves", icon: "heart" },
  { id: "follows", icon: "people" },
  { id: "posts", icon: "notifications" },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 px-2">
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} accessible className="flex-row items-center gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-primary-container">
            <Icon name={icon} size={17} color="primary" />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`pro.benefits.${id}.title`)}</Text>
            <Text variant="small">{t(`pro.benefits.${id}.message`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
