import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, useState, type ReactElement } from "react";
import type { PlayerProps } from "./player-props";

function playFrom(player: VideoPlayer, timestampSec: number): void {
  player.currentTime = timestampSec;
  player.play();
}

export function StreamPlayer({
  url,
  request,
  isVisible,
  onFailure,
}: PlayerProps & { url: string }): ReactElement {
  const player = useVideoPlayer(url);
  // A seek is ignored until the source has loaded. Later buffering must not seek again.
  const [hasLoaded, setHasLoaded] = useState(false);

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") setHasLoaded(true);
    if (status === "error") onFailure(hasLoaded ? "load_failed" : "removed");
  });

  useEffect(() => {
    if (hasLoaded) playFrom(player, request.startSec);
  }, [player, hasLoaded, request]);

  useEffect(() => {
    if (hasLoaded && !isVisible) player.pause();
  }, [player, hasLoaded, isVisible]);

  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      style={{ width: "100%", height: "100%" }}
    />
  );
}
