import type { ReactElement } from "react";
import { ProductDetails, ProductDetailsSkeleton } from "@/components/product/product-details";
import { ProductLayout } from "@/components/product/product-layout";
import { StackHeader } from "@/components/ui/headers";
import { QueryFallback, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useProduct } from "@/hooks/catalog/use-product";
import { useProductPreview } from "@/hooks/catalog/use-product-preview";
import { isNotFoundError } from "@/lib/api/errors";
import type { ScreenProps } from "@/lib/navigation";

function ProductSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-square" />
      <SkeletonBlock className="mt-4 h-3 w-1/4" />
      <SkeletonBlock className="h-7 w-3/4" />
      <SkeletonBlock className="h-4 w-1/3" />
      <SkeletonBlock className="h-[84px]" />
    </Skeleton>
  );
}

export function ProductScreen({ route }: ScreenProps<"Product">): ReactElement {
  const query = useProduct(route.params.id);
  const preview = useProductPreview(route.params.id);
  const product = query.data ?? preview;

  if (!product || isNotFoundError(query.error)) {
    return (
      <Screen>
        <StackHeader />
        <QueryFallback query={query} skeleton={<ProductSkeleton />} />
      </Screen>
    );
  }

  return (
    <ProductLayout key={product.id} product={product} query={query}>
      <QueryView query={query} skeleton={<ProductDetailsSkeleton />}>
        {(detail) => <ProductDetails product={detail} />}
      </QueryView>
    </ProductLayout>
  );
}
