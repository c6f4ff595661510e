import { showErrorToast } from "@/lib/write-feedback";
import { useRuntime } from "../use-runtime";

export function useManageSubscription(): () => void {
  const { billing } = useRuntime();
  return () => void billing.openManage().catch(showErrorToast);
}
