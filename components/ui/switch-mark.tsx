import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { mergeClassNames } from "@/lib/class-names";

const THUMB_OFFSET_X = 20;

/** Shows the state of a row that is a switch as a whole, which makes a larger touch target. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET_X : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={mergeClassNames("w-[50px] rounded-full p-0.5", isOn ? "bg-primary" : "bg-border")}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
