import { create } from "zustand";

interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}
