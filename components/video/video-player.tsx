import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { VideoDetail } from "@/lib/api/generated";
import type { PlaybackFailure } from "@/lib/youtube-player";
import { EmbeddedPlayer } from "./embedded-player";
import { ExternalVideoButton } from "./external-video-button";
import { PlayerNotice } from "./player-notice";
import type { PlaybackRequest } from "./player-props";
import { StreamPlayer } from "./stream-player";

interface VideoPlayerProps {
  video: VideoDetail;
  request: PlaybackRequest;
}

function OnlinePlayer({ video, request }: VideoPlayerProps): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useIsFocused();
  const { playback } = video;
  const isEmbeddingRefused = playback.type === "embed" && !playback.isEmbeddable;
  const [failure, setFailure] = useState<PlaybackFailure | null>(
    isEmbeddingRefused ? "embedding_refused" : null,
  );
  // A reconnection must not start playback behind another screen.
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;

  if (failure) {
    return (
      <PlayerNotice type={failure}>
        {failure === "embedding_refused" ? (
          <ExternalVideoButton video={video} startSec={request.startSec} variant="primary" />
        ) : (
          <Button
            variant="outline"
            size="small"
            title={t("common.retry")}
            onPress={() => setFailure(null)}
          />
        )}
      </PlayerNotice>
    );
  }

  const playerProps = { request, isVisible, onFailure: setFailure };
  return playback.type === "stream" ? (
    <StreamPlayer url={playback.url} {...playerProps} />
  ) : (
    <EmbeddedPlayer videoId={playback.videoId} {...playerProps} />
  );
}

export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const isOffline = useIsOffline();
  if (!props.video.isAvailable) return <PlayerNotice type="removed" />;
  return isOffline ? <PlayerNotice type="offline" /> : <OnlinePlayer {...props} />;
}
