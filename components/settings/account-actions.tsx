import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DividedCard } from "@/components/ui/card";
import { ActionRow } from "@/components/ui/list-row";
import { useSignOut } from "@/hooks/account/use-sign-out";
import { rootNavigation } from "@/lib/navigation";

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <DividedCard>
      <ActionRow icon="log-out-outline" title={t("settings.signOut")} onPress={signOut} />
      <ActionRow
        isDestructive
        icon="trash-outline"
        title={t("deleteAccount.row")}
        onPress={() => rootNavigation.navigate("DeleteAccount")}
      />
    </DividedCard>
  );
}
