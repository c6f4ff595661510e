import type { ReactElement } from "react";
import { ProductGridSkeleton } from "@/components/product/product-card";
import { TrendingHeader } from "@/components/trending/trending-header";
import { TrendingList } from "@/components/trending/trending-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useTrendingProducts } from "@/hooks/catalog/use-trending-products";
import { useTrendingFilterStore } from "@/lib/stores/trending-filter";

function TrendingSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-4">
      <SkeletonBlock className="h-52" />
      <ProductGridSkeleton />
    </Skeleton>
  );
}

export function TrendingScreen(): ReactElement {
  const filter = useTrendingFilterStore();
  const query = useTrendingProducts(filter);
  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <TrendingHeader />
      <QueryView query={query} skeleton={<TrendingSkeleton />}>
        {(products) => <TrendingList products={products} query={query} />}
      </QueryView>
    </Screen>
  );
}
