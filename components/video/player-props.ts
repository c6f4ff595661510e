import type { PlaybackFailure } from "@/lib/youtube-player";

/** Each new object makes the player seek, also to the same time as before. */
export interface PlaybackRequest {
  startSec: number;
  /** The product whose mention is playing. */
  productId?: string;
}

export interface PlayerProps {
  request: PlaybackRequest;
  /** False while anything covers the player. */
  isVisible: boolean;
  onFailure: (failure: PlaybackFailure) => void;
}
