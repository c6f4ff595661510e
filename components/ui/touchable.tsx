import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { mergeClassNames } from "@/lib/class-names";

// NativeWind drops a function `style` on phones, so pressed states use `active:` classes.
interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
}

export function Touchable({ label, onPress, className, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames(
        "active:opacity-80",
        !isMotionReduced && "active:scale-[0.97]",
        className,
      )}
      {...props}
    />
  );
}
