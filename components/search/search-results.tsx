import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CreatorSection } from "@/components/creator/creator-section";
import { ProductRowsSkeleton } from "@/components/product/product-row";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useSearch } from "@/hooks/catalog/use-search";
import { ProductSection } from "./product-section";

export function SearchResults({
  query,
  onOpen,
}: {
  query: string;
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const searchQuery = useSearch(query);

  return (
    <ScrollContent>
      {/* This view does not grow, which keeps an empty state above the keyboard. */}
      <View className="gap-2">
        <QueryView query={searchQuery} skeleton={<ProductRowsSkeleton />}>
          {({ creators, products }) => (
            <>
              <CreatorSection title={t("search.creators")} creators={creators} onOpen={onOpen} />
              <ProductSection title={t("search.products")} products={products} onOpen={onOpen} />
              {creators.length === 0 && products.length === 0 && (
                <EmptyState
                  icon="search"
                  title={t("search.emptyTitle")}
                  message={t("search.emptyMessage")}
                />
              )}
            </>
          )}
        </QueryView>
      </View>
    </ScrollContent>
  );
}
