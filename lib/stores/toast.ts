import type { IoniconsIconName } from "@react-native-vector-icons/ionicons";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

interface Toast {
  icon: IoniconsIconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
