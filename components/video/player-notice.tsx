import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";

const NOTICE_ICONS = {
  offline: "cloud-offline-outline",
  removed: "videocam-off-outline",
  embedding_refused: "logo-youtube",
  load_failed: "alert-circle-outline",
} as const;

interface PlayerNoticeProps {
  type: keyof typeof NOTICE_ICONS;
  children?: ReactNode;
}

/** Takes the player's place when the video cannot play. */
export function PlayerNotice({ type, children }: PlayerNoticeProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`video.notices.${type}`);
  useAnnouncement(message);
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-surface-variant px-6">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-surface">
        <Icon name={NOTICE_ICONS[type]} size={26} color="secondary" />
      </View>
      <Text variant="largeStrong" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
