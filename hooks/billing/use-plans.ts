import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { queryKeys } from "@/lib/query/keys";
import type { Plan } from "@/services/billing";
import { useRuntime } from "../use-runtime";

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useRuntime();
  return useQuery({
    queryKey: queryKeys.plans(),
    queryFn: () => billing.getPlans(),
    networkMode: "always",
  });
}
