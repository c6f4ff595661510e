import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import type { VideoDetail } from "@/lib/api/generated";
import { ExternalVideoButton } from "./external-video-button";
import type { PlaybackRequest } from "./player-props";
import { VideoMentionRow } from "./video-mention-row";
import { VideoPlayer } from "./video-player";
import { VideoSummary } from "./video-summary";

/** YouTube requires an embedded player of at least 200 by 200 points. */
const MIN_PLAYER_HEIGHT = 200;

interface VideoContentProps {
  video: VideoDetail;
  initialRequest: PlaybackRequest;
}

export function VideoContent({ video, initialRequest }: VideoContentProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const [request, setRequest] = useState(initialRequest);

  return (
    <>
      <View className="bg-black" style={{ height: Math.max((width * 9) / 16, MIN_PLAYER_HEIGHT) }}>
        <VideoPlayer video={video} request={request} />
      </View>
      <FlashList
        data={video.mentions}
        keyExtractor={(mention) => mention.id}
        contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: bottomInset + 16 }}
        ListHeaderComponentStyle={{ paddingHorizontal: 8 }}
        ListHeaderComponent={<VideoSummary video={video} startSec={request.startSec} />}
        ListEmptyComponent={
          <View className="px-2 pb-2">
            <Notice icon="pricetag-outline" message={t("video.noProducts")} />
          </View>
        }
        ListFooterComponent={
          video.isAvailable ? (
            <ExternalVideoButton video={video} startSec={request.startSec} variant="plain" />
          ) : null
        }
        renderItem={({ item: mention }) => (
          <VideoMentionRow
            mention={mention}
            isSelected={mention.productId === request.productId}
            isVideoAvailable={video.isAvailable}
            onSeek={() =>
              setRequest({ productId: mention.productId, startSec: mention.timestampSec ?? 0 })
            }
          />
        )}
      />
    </>
  );
}
