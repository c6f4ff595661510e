import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { VideoDetail } from "@/lib/api/generated";
import { useConnectionStore } from "@/lib/stores/connection";
import { useIsWebPageOpen } from "@/lib/web-page";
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

export function VideoPlayer({ video, request }: VideoPlayerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isFocused = useIsFocused();
  const isWebPageOpen = useIsWebPageOpen();
  const [status, setStatus] = useState<"waiting" | "started" | PlaybackFailure>("waiting");

  // A reconnection must not start playback behind another screen.
  if (status === "waiting" && isFocused && !isOffline) setStatus("started");

  const { playback } = video;
  if (!video.isAvailable) return <PlayerNotice type="removed" />;
  if (status === "waiting") return isOffline ? <PlayerNotice type="offline" /> : null;
  if (status === "embedding_refused" || (playback.type === "embed" && !playback.isEmbeddable)) {
    return (
      <PlayerNotice type="embedding_refused">
        <ExternalVideoButton video={video} startSec={request.startSec} variant="primary" />
      </PlayerNotice>
    );
  }
  if (status !== "started") {
    return (
      <PlayerNotice type={status}>
        <Button
          variant="outline"
          size="small"
          title={t("common.retry")}
          onPress={() => setStatus("waiting")}
        />
      </PlayerNotice>
    );
  }

  const playerProps = {
    request,
    isVisible: isFocused && hasNetwork && !isWebPageOpen,
    onFailure: (failure: PlaybackFailure) => setStatus(isOffline ? "waiting" : failure),
  };
  return (
    <>
      {/* A started player stays mounted under the notice, so that it keeps its position. */}
      <View aria-hidden={!hasNetwork} className="absolute inset-0">
        {playback.type === "stream" ? (
          <StreamPlayer url={playback.url} {...playerProps} />
        ) : (
          <EmbeddedPlayer videoId={playback.videoId} {...playerProps} />
        )}
      </View>
      {!hasNetwork && <PlayerNotice type="offline" />}
    </>
  );
}
