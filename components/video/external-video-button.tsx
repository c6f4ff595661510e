import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import type { VideoDetail } from "@/lib/api/generated";
import { openWebPage } from "@/lib/web-page";
import { createWatchUrl } from "@/lib/youtube-player";

interface ExternalVideoButtonProps extends Pick<ButtonProps, "variant"> {
  video: VideoDetail;
  startSec: number;
}

export function ExternalVideoButton({
  video,
  startSec,
  variant,
}: ExternalVideoButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      size="medium"
      icon="open-outline"
      title={t("video.openExternally")}
      onPress={() => openWebPage(createWatchUrl(video.watchUrl, startSec))}
    />
  );
}
