import type { PushToken } from "@/lib/api/generated";

export const PUSH_TYPES = ["price_drop", "creator_post"] as const;

export interface PushData {
  type: (typeof PUSH_TYPES)[number];
  /** A product id or a video id. */
  refId: string;
}

export type PushPermission = "granted" | "denied" | "undetermined";

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the system page where a denied permission can be granted. */
  openSettings(): Promise<void>;
  getToken(): Promise<PushToken>;
  /**
   * Reports each tapped notification once, including the one that launched the app. Returns the
   * unsubscribe function.
   */
  onOpen(handler: (data: PushData) => void): () => void;
}
