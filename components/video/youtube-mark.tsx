import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** YouTube's policies require its branding wherever its content appears. */
export function YouTubeMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="logo-youtube" size={16} />
      <Text variant="smallStrong">{t("common.youtube")}</Text>
    </View>
  );
}
