import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface SheetProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of a screen that is presented as a bottom sheet. */
export function Sheet({ title, message, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const closeSheet = (): void => navigation.goBack();

  return (
    <View className="flex-1 bg-black/50" style={{ paddingTop: insets.top }}>
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} className="min-h-6 grow" />
      <Animated.View entering={FadeInDown.duration(220)} style={{ flexShrink: 1 }}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          className="-mx-px shrink rounded-t-3xl border border-b-0 border-border bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center justify-between pl-4 pr-2 pt-3">
            <Text role="heading" variant="heading" className="shrink">
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={closeSheet} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4 pb-5 pt-1">
            {message !== undefined && <Text className="mb-1 text-secondary">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
