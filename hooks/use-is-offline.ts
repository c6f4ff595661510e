import { selectIsOffline, useConnectionStore } from "@/lib/stores/connection";

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
