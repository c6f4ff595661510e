import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useRequestPushPermission } from "@/hooks/push/use-push-permission";
import { useCloseScreen } from "@/hooks/use-close-screen";
import type { ScreenProps } from "@/lib/navigation";

export function PushPromptSheet({ route }: ScreenProps<"PushPrompt">): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestPermission = useRequestPushPermission();
  return (
    <Sheet
      title={t("alerts.promptTitle")}
      message={t(`alerts.promptReasons.${route.params.reason}`)}
    >
      <Button
        icon="notifications"
        title={t("alerts.enable")}
        isLoading={requestPermission.isPending}
        onPress={() => requestPermission.mutate(undefined, { onSettled: closeScreen })}
      />
      <Button variant="plain" size="medium" title={t("common.notNow")} onPress={closeScreen} />
    </Sheet>
  );
}
