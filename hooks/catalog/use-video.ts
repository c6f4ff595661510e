import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { VideoDetail } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";

export function useVideo(id: string): UseQueryResult<VideoDetail> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.video(id),
    queryFn: () => readResponse(api.GET("/videos/{id}", { params: { path: { id } } })),
  });
}
