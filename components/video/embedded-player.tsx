import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useRuntime } from "@/hooks/use-runtime";
import {
  createPlayerPage,
  createSeekScript,
  PAUSE_SCRIPT,
  toPlaybackFailure,
} from "@/lib/youtube-player";
import type { HtmlViewHandle } from "@/services/html-view";
import type { PlayerProps } from "./player-props";

export function EmbeddedPlayer({
  videoId,
  request,
  isVisible,
  onFailure,
}: PlayerProps & { videoId: string }): ReactElement {
  const { t } = useTranslation();
  const { HtmlView } = useRuntime();
  const viewRef = useRef<HtmlViewHandle>(null);
  // The page holds the first start time. Later requests seek, since a new page would reload.
  const [firstRequest] = useState(request);

  useEffect(() => {
    if (request !== firstRequest) {
      viewRef.current?.injectJavaScript(createSeekScript(request.startSec));
    }
  }, [request, firstRequest]);

  useEffect(() => {
    if (!isVisible) viewRef.current?.injectJavaScript(PAUSE_SCRIPT);
  }, [isVisible]);

  // Android's web view keeps playing in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") viewRef.current?.injectJavaScript(PAUSE_SCRIPT);
    });
    return () => subscription.remove();
  }, []);

  return (
    <HtmlView
      ref={viewRef}
      label={t("video.player")}
      html={createPlayerPage(videoId, firstRequest.startSec)}
      onCrash={() => onFailure("load_failed")}
      onMessage={(message) => onFailure(toPlaybackFailure(message))}
    />
  );
}
