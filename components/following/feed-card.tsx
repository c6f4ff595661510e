import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { CreatorLink } from "@/components/creator/creator-link";
import { SponsorshipBadge } from "@/components/mention/sponsorship-badge";
import { PriceLine } from "@/components/product/price-line";
import { ProductImage } from "@/components/product/product-image";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { VideoThumbnail } from "@/components/video/video-thumbnail";
import { YouTubeMark } from "@/components/video/youtube-mark";
import { useOpenProduct } from "@/hooks/catalog/use-product-preview";
import type { FeedVideo, VideoMention } from "@/lib/api/generated";
import { formatRelativeTime } from "@/lib/format/dates";
import { formatProductLabel } from "@/lib/format/products";
import { joinLabel } from "@/lib/format/text";
import { rootNavigation } from "@/lib/navigation";

function ProductTile({ mention }: { mention: VideoMention }): ReactElement {
  const openProduct = useOpenProduct();
  const { product, sponsored } = mention;
  return (
    <Touchable
      label={formatProductLabel(product, sponsored)}
      onPress={() => openProduct(product)}
      className="w-[100px]"
    >
      <View className="mb-1.5">
        <ProductImage product={product} className="aspect-square rounded-xl" />
        {sponsored && (
          <View className="absolute inset-x-0 bottom-1 items-center">
            <SponsorshipBadge isSponsored />
          </View>
        )}
      </View>
      <Text variant="smallStrong" numberOfLines={1}>
        {product.name}
      </Text>
      <PriceLine product={product} variant="caption" />
    </Touchable>
  );
}

export function FeedCard({ video }: { video: FeedVideo }): ReactElement {
  const { t } = useTranslation();
  const productCount = t("counts.products", { count: video.mentionCount });
  return (
    <Card className="mb-3">
      <View className="flex-row items-center gap-3 px-3 py-2">
        <CreatorLink creator={video.creator} details={formatRelativeTime(video.publishedAt)} />
        <YouTubeMark />
      </View>
      <Touchable
        label={joinLabel(video.title, productCount)}
        onPress={() => rootNavigation.navigate("Video", { id: video.id })}
      >
        <VideoThumbnail video={video} />
        <View className="px-3 pt-3">
          <Text variant="bodyStrong" numberOfLines={2}>
            {video.title}
          </Text>
          <Text variant="small">{productCount}</Text>
        </View>
      </Touchable>
      {/* The key resets the scroll position when the list reuses this card. */}
      <ScrollView
        key={video.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 p-3"
      >
        {video.mentions.map((mention) => (
          <ProductTile key={mention.id} mention={mention} />
        ))}
      </ScrollView>
    </Card>
  );
}
