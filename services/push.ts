import { z } from "zod";
import type { PushToken } from "@/lib/api/generated";

export const pushDataSchema = z.object({
  type: z.enum(["price_drop", "creator_post"]),
  /** A product id or a video id. */
  refId: z.string(),
});

export type PushData = z.output<typeof pushDataSchema>;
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
