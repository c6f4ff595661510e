import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StackHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { VideoContent } from "@/components/video/video-content";
import { useVideo } from "@/hooks/catalog/use-video";
import type { ScreenProps } from "@/lib/navigation";

function VideoSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="-mx-4 h-[220px] rounded-none" />
      <SkeletonBlock className="mt-1 h-6 w-3/4" />
      <SkeletonBlock className="h-3.5 w-1/3" />
      <SkeletonBlock className="mb-6 h-10 w-1/2" />
      <SkeletonBlock className="h-16" />
      <SkeletonBlock className="h-16" />
    </Skeleton>
  );
}

export function VideoScreen({ route }: ScreenProps<"Video">): ReactElement {
  const { t } = useTranslation();
  const { id, productId, startSec = 0 } = route.params;
  const query = useVideo(id);
  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <StackHeader title={t("video.title")} />
      <QueryView query={query} skeleton={<VideoSkeleton />}>
        {/* A link that arrives while this screen is open changes its parameters. */}
        {(video) => (
          <VideoContent
            key={`${id} ${startSec}`}
            video={video}
            initialRequest={{ productId, startSec }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
