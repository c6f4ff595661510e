import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { usePushPermission, useRequestPushPermission } from "@/hooks/push/use-push-permission";
import { useRuntime } from "@/hooks/use-runtime";
import { showErrorToast } from "@/lib/write-feedback";

export function PushBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { push } = useRuntime();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === "granted") return null;

  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-surface-variant px-3.5">
      <Icon name="notifications-off-outline" />
      <Text variant="small" className="flex-1 py-2 text-foreground">
        {t("alerts.off")}
      </Text>
      {permission === "denied" ? (
        <TextButton
          title={t("alerts.openSettings")}
          onPress={() => void push.openSettings().catch(showErrorToast)}
        />
      ) : (
        <TextButton title={t("alerts.turnOn")} onPress={requestPermission.mutate} />
      )}
    </View>
  );
}
