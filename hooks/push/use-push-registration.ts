import { useQuery } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useUserId } from "../account/use-user-id";
import { useRuntime } from "../use-runtime";
import { usePushPermission } from "./use-push-permission";

/** Sends the device's push token at sign-in and on each return to the app, since it can change. */
export function usePushRegistration(): void {
  const { api, push } = useRuntime();
  const userId = useUserId();
  const permission = usePushPermission();

  useQuery({
    queryKey: queryKeys.pushRegistration(userId),
    queryFn: async () => {
      const pushToken = await push.getToken();
      await readResponse(api.PUT("/me/push-token", { body: pushToken }));
      return pushToken;
    },
    enabled: userId !== undefined && permission === "granted",
    staleTime: 0,
  });
}
