import { useStore } from "zustand";
import { useRuntime } from "../use-runtime";

/** The signed-in user's id, or undefined for a guest. */
export function useUserId(): string | undefined {
  return useStore(useRuntime().sessionStore, (state) => state.session?.userId);
}
