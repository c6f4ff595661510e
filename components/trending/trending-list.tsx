import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DisclosureFooter } from "@/components/product/disclosure-footer";
import { GRID_PADDING, ProductCard } from "@/components/product/product-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import type { ProductSummary } from "@/lib/api/generated";
import { formatMentionCounts } from "@/lib/format/products";
import { useTrendingFilterStore } from "@/lib/stores/trending-filter";
import { FeaturedProductCard } from "./featured-product-card";

function renderProduct({ item }: { item: ProductSummary }): ReactElement {
  return (
    <ProductCard
      product={item}
      details={formatMentionCounts(item)}
      avatarUrls={item.creatorAvatarUrls}
      dropPercent={item.priceDropPercent}
    />
  );
}

function TrendingEmptyState(): ReactElement {
  const { t } = useTranslation();
  const { category } = useTrendingFilterStore();
  return (
    <EmptyState icon="flame" title={t("trending.emptyTitle")} message={t("trending.emptyMessage")}>
      {category !== "all" && (
        <Button
          title={t("trending.showAll")}
          onPress={() => useTrendingFilterStore.setState({ category: "all" })}
        />
      )}
    </EmptyState>
  );
}

interface TrendingListProps {
  products: ProductSummary[];
  query: UseInfiniteQueryResult;
}

export function TrendingList({ products, query }: TrendingListProps): ReactElement {
  const { category, sort } = useTrendingFilterStore();
  const [firstProduct, ...otherProducts] = products;
  return (
    <PagedList
      // Another filter starts at the top.
      key={`${category} ${sort}`}
      query={query}
      data={otherProducts}
      numColumns={2}
      paddingHorizontal={GRID_PADDING}
      keyExtractor={(product) => product.id}
      renderItem={renderProduct}
      ListHeaderComponent={
        firstProduct && <FeaturedProductCard product={firstProduct} sort={sort} />
      }
      ListEmptyComponent={firstProduct ? null : TrendingEmptyState}
      footer={firstProduct && <DisclosureFooter />}
    />
  );
}
