import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

const DRAG_THRESHOLD = 8;
const CLOSE_THRESHOLD = 70;

interface SheetProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of a screen that is presented as a bottom sheet. */
export function Sheet({ title, message, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  const dragOffsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ top: dragOffsetY.get() }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => dragOffsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_THRESHOLD) closeScreen();
      else dragOffsetY.set(withTiming(0));
    });

  return (
    <View className="flex-1 bg-black/50" style={{ paddingTop: insets.top }}>
      <View className="min-h-6 grow">
        <Pressable aria-hidden tabIndex={-1} onPress={closeScreen} className="grow" />
        <ToastHost bottomInset={0} />
      </View>
      <Animated.View entering={FadeInDown.duration(220)} style={[{ flexShrink: 1 }, dragStyle]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeScreen}
          className="-mx-px shrink rounded-t-3xl border border-b-0 border-border bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View className="flex-row items-center justify-between pl-4 pr-2 pt-3">
              <View className="absolute left-1/2 top-2 h-1 w-9 -ml-[18px] rounded-full bg-border" />
              <Text role="heading" variant="heading" className="shrink">
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={closeScreen} />
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4 pb-5 pt-1">
            {message !== undefined && <Text className="mb-1 text-secondary">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
