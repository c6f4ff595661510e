import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PasskeyList } from "@/components/settings/passkey-list";
import { StackHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { usePasskeys } from "@/hooks/account/use-passkeys";

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePasskeys();
  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <StackHeader title={t("passkeys.title")} />
      <QueryView query={query} skeleton={<ListSkeleton rowClassName="h-16" />}>
        {(passkeys) => <PasskeyList passkeys={passkeys} />}
      </QueryView>
    </Screen>
  );
}
