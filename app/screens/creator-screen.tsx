import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CreatorProfile, CreatorSkeleton } from "@/components/creator/creator-profile";
import { DisclosureFooter } from "@/components/product/disclosure-footer";
import { GRID_PADDING, ProductCard } from "@/components/product/product-card";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useCreator } from "@/hooks/catalog/use-creator";
import type { CreatorProduct } from "@/lib/api/generated";
import { formatCreatorProductDetails } from "@/lib/format/creators";
import type { ScreenProps } from "@/lib/navigation";

function renderProduct({ item }: { item: CreatorProduct }): ReactElement {
  return <ProductCard product={item} details={formatCreatorProductDetails(item)} />;
}

export function CreatorScreen({ route }: ScreenProps<"Creator">): ReactElement {
  const { t } = useTranslation();
  const query = useCreator(route.params.id);
  return (
    <Screen hasGradient updatedAt={query.dataUpdatedAt}>
      <StackHeader />
      <QueryView query={query} skeleton={<CreatorSkeleton />}>
        {(creator) => (
          <PagedList
            query={query}
            data={creator.products}
            numColumns={2}
            paddingHorizontal={GRID_PADDING}
            keyExtractor={(product) => product.id}
            renderItem={renderProduct}
            ListHeaderComponent={<CreatorProfile creator={creator} />}
            ListEmptyComponent={
              <EmptyState
                icon="pricetag"
                title={t("creator.emptyTitle")}
                message={t("creator.emptyMessage")}
              />
            }
            footer={<DisclosureFooter />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
