import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CreatorLink } from "@/components/creator/creator-link";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { VideoThumbnail } from "@/components/video/video-thumbnail";
import type { ProductMention } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";
import { formatMentionDetails, formatWatchPrompt } from "@/lib/format/mentions";
import { joinLabel } from "@/lib/format/text";
import { rootNavigation } from "@/lib/navigation";
import { SponsorshipBadge } from "./sponsorship-badge";

export function MentionCard({ mention }: { mention: ProductMention }): ReactElement {
  const { t } = useTranslation();
  const { video, productId, timestampSec } = mention;
  const quote = t("mention.quote", { quote: mention.quote });
  const watchPrompt = formatWatchPrompt(mention);

  return (
    <Card>
      <View className="flex-row items-center gap-2 px-3.5 pt-3">
        <CreatorLink creator={mention.creator} details={formatMentionDetails(mention)} />
        <SponsorshipBadge isSponsored={mention.sponsored} />
      </View>
      <Touchable
        label={joinLabel(quote, video.title, watchPrompt)}
        onPress={() =>
          rootNavigation.navigate("Video", { id: video.id, productId, startSec: timestampSec ?? 0 })
        }
        className="gap-2.5 px-3.5 pb-3.5 pt-2"
      >
        <Text variant="quote">{quote}</Text>
        <View className="flex-row items-center gap-2.5">
          <VideoThumbnail video={video} className="w-[86px] rounded-lg" />
          <View className="flex-1">
            <Text variant="small" numberOfLines={2} className="text-foreground">
              {video.title}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <Icon
                name={video.isAvailable ? "logo-youtube" : "videocam-off-outline"}
                size={14}
                color={video.isAvailable ? "primary" : "secondary"}
              />
              <Text
                variant="smallStrong"
                className={mergeClassNames(
                  "shrink",
                  video.isAvailable ? "text-primary" : "text-secondary",
                )}
              >
                {watchPrompt}
              </Text>
            </View>
          </View>
        </View>
      </Touchable>
    </Card>
  );
}
