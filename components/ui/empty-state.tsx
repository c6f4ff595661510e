import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Drops the decoration, for an error or a lost connection. */
  isFailure?: boolean;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isFailure,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 pb-16 pt-8">
      <View className="h-32 w-32 items-center justify-center rounded-full bg-primary-container">
        <View className="h-[72px] w-[72px] -rotate-6 items-center justify-center rounded-3xl bg-surface">
          <Icon name={icon} size={34} color="primary" />
        </View>
        {!isFailure && (
          <View className="absolute right-1 top-2">
            <Icon name="sparkles" size={22} color="primary" />
          </View>
        )}
      </View>
      <Text role="heading" variant="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text className="mt-1.5 max-w-80 text-center text-secondary">{message}</Text>
      <View className="mt-5 gap-2">{children}</View>
    </View>
  );
}
