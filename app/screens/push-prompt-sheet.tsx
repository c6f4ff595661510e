import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useRequestPushPermission } from "@/hooks/push/use-push-permission";
import type { ScreenProps } from "@/lib/navigation";

export function PushPromptSheet({ route, navigation }: ScreenProps<"PushPrompt">): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useRequestPushPermission();
  const closeSheet = (): void => navigation.goBack();
  return (
    <Sheet
      title={t("alerts.promptTitle")}
      message={t(`alerts.promptReasons.${route.params.reason}`)}
    >
      <Button
        icon="notifications"
        title={t("alerts.enable")}
        isLoading={requestPermission.isPending}
        onPress={() => requestPermission.mutate(undefined, { onSettled: closeSheet })}
      />
      <Button variant="plain" size="medium" title={t("common.notNow")} onPress={closeSheet} />
    </Sheet>
  );
}
