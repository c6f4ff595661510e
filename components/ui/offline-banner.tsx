import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOffline } from "@/hooks/use-is-offline";
import { formatRelativeTime } from "@/lib/format/dates";
import { Icon } from "./icon";
import { Text } from "./text";

/** `updatedAt` is the epoch time at which the screen's data was fetched, or 0 without data. */
export function OfflineBanner({ updatedAt = 0 }: { updatedAt?: number }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;

  return (
    <View
      accessible
      role="alert"
      className="min-h-9 flex-row flex-wrap items-center justify-center gap-1 bg-surface-variant px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={17} />
      <Text variant="smallStrong" className="ml-1">
        {t("offline.banner")}
      </Text>
      {updatedAt > 0 && (
        <Text variant="small" className="text-foreground">
          {t("offline.updated", { time: formatRelativeTime(updatedAt) })}
        </Text>
      )}
    </View>
  );
}
