import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { useRefetchAccount } from "@/hooks/account/use-refetch-account";
import type { SavedProduct } from "@/lib/api/generated";
import { openTab } from "@/lib/navigation";
import { SaveMeter } from "./save-meter";
import { SavedProductRow } from "./saved-product-row";

function renderSavedProduct({ item }: { item: SavedProduct }): ReactElement {
  return <SavedProductRow savedProduct={item} />;
}

interface SavedListProps {
  savedProducts: SavedProduct[];
  query: UseInfiniteQueryResult;
}

export function SavedList({ savedProducts, query }: SavedListProps): ReactElement {
  const { t } = useTranslation();
  const refetchAccount = useRefetchAccount();
  return (
    <PagedList
      query={query}
      refetch={refetchAccount}
      data={savedProducts}
      keyExtractor={(savedProduct) => savedProduct.productId}
      renderItem={renderSavedProduct}
      ListHeaderComponent={SaveMeter}
      ListEmptyComponent={
        <EmptyState icon="heart" title={t("saved.emptyTitle")} message={t("saved.emptyMessage")}>
          <Button title={t("common.browseTrending")} onPress={() => openTab("Trending")} />
        </EmptyState>
      }
    />
  );
}
