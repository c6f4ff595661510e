import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ProductDetail } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";

export function useProduct(id: string): UseQueryResult<ProductDetail> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.product(id),
    queryFn: () => readResponse(api.GET("/products/{id}", { params: { path: { id } } })),
  });
}
