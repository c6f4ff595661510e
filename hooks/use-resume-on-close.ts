import { useEffect, useEffectEvent } from "react";
import type { BlockedAction } from "@/lib/navigation";
import { usePerformAction } from "./use-perform-action";

/**
 * Performs `action` when the calling screen closes, if `isUnblocked` by then. A screen closes
 * once, whether by button, swipe or Android's back, so the action resumes exactly once.
 */
export function useResumeOnClose(action: BlockedAction | undefined, isUnblocked: boolean): void {
  const performAction = usePerformAction();
  const resumeAction = useEffectEvent(() => {
    if (action && isUnblocked) performAction(action);
  });

  useEffect(() => {
    return () => resumeAction();
  }, []);
}
