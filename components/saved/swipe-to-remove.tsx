import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface SwipeToRemoveProps {
  label: string;
  onPress: () => void;
  onRemove: () => void;
  children: ReactNode;
}

/** A pressable row that reveals Remove when swiped. Screen readers get Remove as an action. */
export function SwipeToRemove({
  label,
  onPress,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function renderRemoveButton(): ReactElement {
    return (
      <Touchable
        label={t("saved.remove")}
        aria-hidden={!isSwiped}
        disabled={!isSwiped}
        onPress={() => {
          swipeableRef.current?.close();
          onRemove();
        }}
        className="ml-2 w-[84px] items-center justify-center gap-1 rounded-card bg-danger"
      >
        <Icon name="trash-outline" size={22} color="on-primary" />
        <Text variant="smallStrong" className="text-on-primary">
          {t("saved.remove")}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={{ overflow: "visible" }}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Touchable
        label={label}
        // Lifting the finger after a swipe also counts as a press.
        onPress={() => !isSwiped && onPress()}
        accessibilityActions={[{ name: "remove", label: t("saved.remove") }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "remove" && onRemove()
        }
        className="active:opacity-100"
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}
