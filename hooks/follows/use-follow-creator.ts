import { useMutation } from "@tanstack/react-query";
import type { Creator } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { playImpactHaptic } from "@/lib/haptics";
import { usePromptForPush } from "../push/use-prompt-for-push";
import { useHandleActionError } from "../use-handle-action-error";
import { useRuntime } from "../use-runtime";
import { useOptimisticFollows } from "./use-follows";

export function useFollowCreator(): (creator: Creator) => void {
  const { api } = useRuntime();
  const follows = useOptimisticFollows();
  const promptForPush = usePromptForPush();
  const handleActionError = useHandleActionError();

  const { mutate } = useMutation({
    ...follows.mutationOptions,
    mutationFn: ({ id: creatorId }: Creator) =>
      readResponse(api.PUT("/me/follows/{creatorId}", { params: { path: { creatorId } } })),
    onMutate: (creator) => {
      playImpactHaptic();
      follows.putItem(creator);
    },
    onSuccess: () => void promptForPush("follow"),
    onError: (error, creator) => {
      follows.removeItem(creator.id);
      handleActionError(error, { type: "follow", creator });
    },
  });
  return mutate;
}
