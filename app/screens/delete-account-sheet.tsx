import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { useDeleteAccount } from "@/hooks/account/use-delete-account";
import { useUser } from "@/hooks/account/use-user";
import { useManageSubscription } from "@/hooks/billing/use-manage-subscription";

export function DeleteAccountSheet(): ReactElement {
  const { t } = useTranslation();
  const isPro = useUser().data?.tier === "pro";
  const deleteAccount = useDeleteAccount();
  const manageSubscription = useManageSubscription();
  return (
    <ConfirmSheet
      title={t("deleteAccount.title")}
      message={t("deleteAccount.message")}
      confirmTitle={t("deleteAccount.confirm")}
      mutation={deleteAccount}
    >
      <Notice
        tone="caution"
        icon="card"
        title={t("deleteAccount.subscriptionTitle")}
        message={t("deleteAccount.subscriptionMessage")}
      />
      {isPro && (
        <Button
          variant="plain"
          size="medium"
          title={t("settings.manageSubscription")}
          onPress={manageSubscription}
        />
      )}
    </ConfirmSheet>
  );
}
