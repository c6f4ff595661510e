import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useRemovePasskey } from "@/hooks/account/use-passkeys";
import type { ScreenProps } from "@/lib/navigation";

export function RemovePasskeySheet({ route }: ScreenProps<"RemovePasskey">): ReactElement {
  const { t } = useTranslation();
  const removePasskey = useRemovePasskey(route.params.id);
  return (
    <ConfirmSheet
      title={t("passkeys.removeTitle")}
      message={t("passkeys.removeMessage", { name: route.params.name })}
      confirmTitle={t("passkeys.remove")}
      mutation={removePasskey}
    />
  );
}
