import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { OfflineBanner } from "./offline-banner";
import { ToastHost } from "./toast-host";
import { TopGradient } from "./top-gradient";

interface ScreenProps {
  children: ReactNode;
  /** The `dataUpdatedAt` of the screen's main query, for the offline banner. */
  updatedAt?: number;
  hasGradient?: boolean;
}

export function Screen({ children, updatedAt, hasGradient }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {hasGradient && <TopGradient color="primary-container" height={280} />}
      <OfflineBanner updatedAt={updatedAt} />
      <View className="flex-1">{children}</View>
      <ToastHost bottomInset={bottomInset} />
    </View>
  );
}
