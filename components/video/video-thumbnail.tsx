import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { RemoteImage } from "@/components/ui/remote-image";
import type { Video } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";

export function VideoThumbnail({
  video,
  className,
}: {
  video: Video;
  className?: string;
}): ReactElement {
  return (
    <RemoteImage
      url={video.isAvailable ? video.thumbnailUrl : null}
      fallback={
        <Icon
          name={video.isAvailable ? "videocam-outline" : "videocam-off-outline"}
          color="secondary"
        />
      }
      className={mergeClassNames("aspect-video", className)}
    />
  );
}
