import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useRemoveSave } from "@/hooks/saves/use-remove-save";
import { useSave } from "@/hooks/saves/use-saves";
import { usePerformAction } from "@/hooks/use-perform-action";
import type { ProductPreview } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";
import { formatProductName } from "@/lib/format/products";

const VARIANTS = {
  overlay: {
    container: "absolute right-2 top-2 h-9 w-9 border border-border bg-surface",
    iconSize: 20,
  },
  plain: { container: "h-11 w-11", iconSize: 23 },
  tonal: { container: "h-[52px] w-[52px] bg-primary-container", iconSize: 24 },
};

interface SaveButtonProps {
  product: ProductPreview;
  variant: keyof typeof VARIANTS;
}

export function SaveButton({ product, variant }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave(product.id);
  const performAction = usePerformAction();
  const removeSave = useRemoveSave();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleSave(): void {
    if (save) return removeSave(save);
    scale.set(
      withSequence(withTiming(0.7, { duration: 70 }), withSpring(1, { dampingRatio: 0.35 })),
    );
    performAction({ type: "save", product });
  }

  return (
    <Touchable
      label={t(save ? "product.unsave" : "product.save", { name: formatProductName(product) })}
      onPress={toggleSave}
      hitSlop={4}
      className={mergeClassNames(
        "items-center justify-center rounded-full",
        VARIANTS[variant].container,
      )}
    >
      <Animated.View style={springStyle}>
        <Icon
          name={save ? "heart" : "heart-outline"}
          color={save ? "primary" : "foreground"}
          size={VARIANTS[variant].iconSize}
        />
      </Animated.View>
    </Touchable>
  );
}
