import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { YouTubeMark } from "@/components/video/youtube-mark";

export function DisclosureFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 px-4">
      <Text variant="caption" className="mb-3 text-center">
        {t("product.disclosure")}
      </Text>
      <YouTubeMark />
      <Text variant="caption" className="max-w-72 text-center">
        {t("product.attribution")}
      </Text>
    </View>
  );
}
