import { rootNavigation } from "@/lib/navigation";
import { usePushPromptStore } from "@/lib/stores/push-prompt";
import { useRuntime } from "../use-runtime";

/** Returns a function that explains notifications, once per device, before the system asks. */
export function usePromptForPush(): (reason: "save" | "follow") => Promise<void> {
  const { push } = useRuntime();
  return async (reason) => {
    const permission = await push.getPermission();
    if (permission !== "undetermined" || usePushPromptStore.getState().hasBeenShown) return;
    usePushPromptStore.setState({ hasBeenShown: true });
    rootNavigation.navigate("PushPrompt", { reason });
  };
}
