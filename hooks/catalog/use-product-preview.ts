import type { ProductPreview } from "@/lib/api/generated";
import { rootNavigation } from "@/lib/navigation";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";

/** Returns a function that opens Product, and hands it the tapped card's data. */
export function useOpenProduct(): (product: ProductPreview) => void {
  const { queryClient } = useRuntime();
  return (product) => {
    queryClient.setQueryData(queryKeys.productPreview(product.id), product);
    rootNavigation.navigate("Product", { id: product.id });
  };
}

/** Returns the tapped card's data, which Product shows while it loads. */
export function useProductPreview(id: string): ProductPreview | undefined {
  return useRuntime().queryClient.getQueryData(queryKeys.productPreview(id));
}
