import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  /** Shown at the right edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-2 pt-3">
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function StackHeader({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View className="min-h-12 flex-row items-center pl-2 pr-[52px]">
      <IconButton icon="chevron-back" label={t("common.back")} onPress={closeScreen} />
      {title !== undefined && (
        <Text role="heading" variant="largeStrong" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
      )}
    </View>
  );
}

export function SectionHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
