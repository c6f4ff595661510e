import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { mergeClassNames } from "@/lib/class-names";

/** The scrolling body of a screen whose content is bounded. */
export function ScrollContent({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const bottomInset = useBottomInset();
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <View className={mergeClassNames("grow gap-4 px-4 pb-6", className)}>{children}</View>
    </ScrollView>
  );
}
