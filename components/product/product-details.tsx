import type { ReactElement } from "react";
import { RecentMentions } from "@/components/mention/recent-mentions";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import type { ProductDetail } from "@/lib/api/generated";
import { DisclosureFooter } from "./disclosure-footer";
import { OfferList } from "./offer-list";
import { PriceHistory } from "./price-history";
import { ProductStats } from "./product-stats";

export function ProductDetails({ product }: { product: ProductDetail }): ReactElement {
  return (
    <>
      <ProductStats product={product} />
      <RecentMentions product={product} />
      <OfferList offers={product.offers} />
      <PriceHistory product={product} />
      <DisclosureFooter />
    </>
  );
}

export function ProductDetailsSkeleton(): ReactElement {
  return (
    <Skeleton className="px-0">
      <SkeletonBlock className="h-[84px]" />
      <SkeletonBlock className="mt-4 h-5 w-1/2" />
      <SkeletonBlock className="h-44" />
    </Skeleton>
  );
}
