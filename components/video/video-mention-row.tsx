import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SponsorshipBadge } from "@/components/mention/sponsorship-badge";
import { PriceLine } from "@/components/product/price-line";
import { ProductImage } from "@/components/product/product-image";
import { ProductName } from "@/components/product/product-name";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { Touchable } from "@/components/ui/touchable";
import { useOpenProduct } from "@/hooks/catalog/use-product-preview";
import type { VideoMention } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";
import { formatDuration } from "@/lib/format/dates";
import { formatProductLabel, formatProductName } from "@/lib/format/products";
import { joinDetails } from "@/lib/format/text";
import { rootNavigation } from "@/lib/navigation";

function SeekButton({
  mention,
  onPress,
}: {
  mention: VideoMention;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const time =
    mention.timestampSec === null ? t("video.start") : formatDuration(mention.timestampSec);
  return (
    <Button
      variant="outline"
      size="small"
      icon="play"
      title={time}
      label={t("video.playFrom", { name: mention.product.name, time })}
      onPress={onPress}
      className="gap-1 px-3"
    />
  );
}

function MentionQuote({ mention }: { mention: VideoMention }): ReactElement {
  const { t } = useTranslation();
  const { id: mentionId, quote, sponsorship, timestampSec } = mention;
  const productName = formatProductName(mention.product);
  return (
    <View className="-mb-2 px-1 pt-2.5">
      <Text variant="quote">{t("mention.quote", { quote })}</Text>
      <View className="flex-row items-center justify-between gap-3">
        <TextButton
          title={t("report.title")}
          onPress={() => rootNavigation.navigate("ReportMention", { mentionId, productName })}
        />
        <Text variant="caption" className="shrink text-right">
          {joinDetails(
            sponsorship && t(`mention.reasons.${sponsorship.reason}`),
            timestampSec === null && t("mention.untimed"),
          )}
        </Text>
      </View>
    </View>
  );
}

interface VideoMentionRowProps {
  mention: VideoMention;
  isSelected: boolean;
  isVideoAvailable: boolean;
  onSeek: () => void;
}

export function VideoMentionRow({
  mention,
  isSelected,
  isVideoAvailable,
  onSeek,
}: VideoMentionRowProps): ReactElement {
  const openProduct = useOpenProduct();
  const { product } = mention;
  return (
    <View
      className={mergeClassNames(
        "mb-1 rounded-2xl p-2",
        isSelected ? "bg-primary-container" : "bg-background",
      )}
    >
      <View className="flex-row items-center gap-2">
        <Touchable
          label={formatProductLabel(product, mention.sponsored)}
          onPress={() => openProduct(product)}
          className="flex-1 flex-row items-center gap-3"
        >
          <ProductImage product={product} iconSize={24} className="h-16 w-14 rounded-xl" />
          <View className="flex-1 gap-0.5">
            <ProductName product={product} />
            <PriceLine product={product} variant="small" className="text-foreground">
              <SponsorshipBadge isSponsored={mention.sponsored} />
            </PriceLine>
          </View>
        </Touchable>
        {isVideoAvailable && <SeekButton mention={mention} onPress={onSeek} />}
      </View>
      {(isSelected || !isVideoAvailable) && <MentionQuote mention={mention} />}
    </View>
  );
}
