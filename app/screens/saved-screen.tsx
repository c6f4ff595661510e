import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SavedList } from "@/components/saved/saved-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useUserId } from "@/hooks/account/use-user-id";
import { useSavedProducts } from "@/hooks/saves/use-saved-products";
import { rootNavigation } from "@/lib/navigation";

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUserId() === undefined;
  const query = useSavedProducts();

  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <TabHeader title={t("tabs.Saved")} />
      {isGuest ? (
        <EmptyState icon="heart" title={t("saved.guestTitle")} message={t("saved.emptyMessage")}>
          <Button
            title={t("common.signIn")}
            onPress={() => rootNavigation.navigate("SignIn", {})}
            className="px-10"
          />
        </EmptyState>
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton rowClassName="h-[118px]" />}>
          {(savedProducts) => <SavedList savedProducts={savedProducts} query={query} />}
        </QueryView>
      )}
    </Screen>
  );
}
