import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { mergeClassNames } from "@/lib/class-names";

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames("rounded-card bg-surface-variant", className)} />;
}

/** Pulses its blocks together, and announces them as one loading indicator. */
export function Skeleton({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="shrink overflow-hidden"
    >
      <Animated.View style={pulseStyle}>
        <View className={mergeClassNames("gap-3 px-4", className)}>{children}</View>
      </Animated.View>
    </View>
  );
}

/** The skeleton of a list of equal cards. */
export function ListSkeleton({ rowClassName }: { rowClassName: string }): ReactElement {
  return (
    <Skeleton>
      {[1, 2, 3, 4, 5].map((rowNumber) => (
        <SkeletonBlock key={rowNumber} className={rowClassName} />
      ))}
    </Skeleton>
  );
}
