import { useMutation } from "@tanstack/react-query";
import type { Creator } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { checkOnlineOrShowToast, showErrorToast } from "@/lib/write-feedback";
import { useRuntime } from "../use-runtime";
import { useOptimisticFollows } from "./use-follows";

export function useUnfollowCreator(): (creator: Creator) => void {
  const { api } = useRuntime();
  const follows = useOptimisticFollows();
  const { mutate } = useMutation({
    ...follows.mutationOptions,
    mutationFn: ({ id: creatorId }: Creator) =>
      readResponse(api.DELETE("/me/follows/{creatorId}", { params: { path: { creatorId } } })),
    onMutate: (creator) => follows.removeItem(creator.id),
    onError: (error, creator) => {
      follows.putItem(creator);
      showErrorToast(error);
    },
  });

  return (creator) => {
    if (checkOnlineOrShowToast("change")) mutate(creator);
  };
}
