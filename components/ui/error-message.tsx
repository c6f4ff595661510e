import type { ReactElement } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { formatErrorMessage } from "@/lib/write-feedback";
import { Icon } from "./icon";
import { Text } from "./text";

export function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="smallStrong" className="shrink text-danger">
        {message}
      </Text>
    </View>
  );
}

export function RequestError({ error }: { error: Error | null }): ReactElement | null {
  return error && <ErrorMessage message={formatErrorMessage(error)} />;
}
