import { useMutation } from "@tanstack/react-query";
import type { NotificationSettings, User } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { checkOnlineOrShowToast, showErrorToast } from "@/lib/write-feedback";
import { useRuntime } from "../use-runtime";

/** Returns one notification setting and its setter. A change shows at once, and reverts on failure. */
export function useNotificationSetting(
  user: User,
  setting: keyof NotificationSettings,
): [boolean, (isEnabled: boolean) => void] {
  const { api, queryClient } = useRuntime();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: "notification-settings" },
    mutationFn: (isEnabled: boolean) =>
      readResponse(api.PATCH("/me", { body: { [setting]: isEnabled } })),
    onSuccess: (updatedUser) => queryClient.setQueryData(queryKeys.user(user.id), updatedUser),
    onError: showErrorToast,
  });

  function setIsEnabled(isEnabled: boolean): void {
    if (checkOnlineOrShowToast("change")) mutate(isEnabled);
  }

  return [isPending ? variables : user[setting], setIsEnabled];
}
