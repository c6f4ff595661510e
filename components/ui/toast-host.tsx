import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { hideToast, useToastStore } from "@/lib/stores/toast";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Each screen has its own host, because a native modal covers anything drawn at the root. */
export function ToastHost({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { icon, message, action } = toast;
  return (
    <View className="absolute inset-x-4 mb-3" style={{ bottom: bottomInset }}>
      <Animated.View entering={FadeInDown.duration(180)}>
        <View className="min-h-12 flex-row items-center gap-2.5 rounded-2xl bg-foreground px-4">
          <Icon name={icon} size={18} color="background" />
          <Text className="flex-1 py-3 text-background">{message}</Text>
          {action && (
            <Touchable
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
              className="min-h-11 min-w-11 items-end justify-center"
            >
              <Text className="font-body-bold text-background underline">{action.label}</Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
