import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CreatorSection } from "@/components/creator/creator-section";
import { ProductRowsSkeleton } from "@/components/product/product-row";
import { QueryView } from "@/components/ui/query-view";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useCreators } from "@/hooks/catalog/use-creators";
import { useTrendingProducts } from "@/hooks/catalog/use-trending-products";
import { RecentSearches } from "./recent-searches";
import { ProductSection } from "./product-section";

const POPULAR_PRODUCT_COUNT = 8;

export function SearchSuggestions({
  onSelectQuery,
}: {
  onSelectQuery: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: creators = [] } = useCreators();
  const trendingQuery = useTrendingProducts();

  return (
    <ScrollContent className="gap-2">
      <RecentSearches onSelect={onSelectQuery} />
      <CreatorSection title={t("search.creatorsToKnow")} creators={creators} />
      <QueryView query={trendingQuery} skeleton={<ProductRowsSkeleton />}>
        {(products) => (
          <ProductSection
            title={t("search.popular")}
            products={products.slice(0, POPULAR_PRODUCT_COUNT)}
          />
        )}
      </QueryView>
    </ScrollContent>
  );
}
