import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/headers";
import { Notice } from "@/components/ui/notice";
import type { ProductDetail } from "@/lib/api/generated";
import { rootNavigation } from "@/lib/navigation";
import { MentionCard } from "./mention-card";

const VISIBLE_MENTION_COUNT = 3;

export function RecentMentions({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t("product.mentionsTitle")} />
      <View className="gap-2.5">
        {product.mentions.length === 0 && (
          <Notice icon="chatbubble-outline" message={t("mention.empty.all")} />
        )}
        {product.mentions.slice(0, VISIBLE_MENTION_COUNT).map((mention) => (
          <MentionCard key={mention.id} mention={mention} />
        ))}
        {product.mentionCount > VISIBLE_MENTION_COUNT && (
          <Button
            variant="outline"
            size="medium"
            title={t("product.showAllMentions", { count: product.mentionCount })}
            onPress={() => rootNavigation.navigate("Mentions", { productId: product.id })}
          />
        )}
      </View>
    </View>
  );
}
