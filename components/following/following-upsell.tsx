import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CreatorSection } from "@/components/creator/creator-section";
import { ProBenefits } from "@/components/pro/pro-benefits";
import { AvatarStack } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { TopGradient } from "@/components/ui/top-gradient";
import { useCreators } from "@/hooks/catalog/use-creators";
import { useFollowedCreators } from "@/hooks/follows/use-follows";
import { usePerformAction } from "@/hooks/use-perform-action";

const AVATAR_COUNT = 4;

/** What guests, free users and lapsed subscribers see in place of the feed. */
export function FollowingUpsell(): ReactElement {
  const { t } = useTranslation();
  const performAction = usePerformAction();
  const { data: popularCreators = [] } = useCreators();
  const { data: pausedCreators = [] } = useFollowedCreators();

  const isLapsed = pausedCreators.length > 0;
  const textKey = isLapsed ? "lapsed" : "upsell";
  const creators = isLapsed ? pausedCreators : popularCreators;
  const avatarUrls = creators.flatMap((creator) => creator.avatarUrl ?? []);

  return (
    <ScrollContent>
      <Card className="gap-5 p-4 pt-7">
        <TopGradient color="primary-container" height={180} />
        <View className="items-center gap-1.5">
          <AvatarStack urls={avatarUrls.slice(0, AVATAR_COUNT)} size={72} />
          <Text role="heading" variant="heading" className="mt-3 text-center">
            {t(`following.${textKey}Title`)}
          </Text>
          <Text className="max-w-72 text-center text-secondary">
            {t(`following.${textKey}Message`)}
          </Text>
        </View>
        <ProBenefits />
        <Button
          icon="sparkles"
          title={t(`following.${textKey}Action`)}
          onPress={() => performAction({ type: "upgrade" })}
        />
      </Card>
      <CreatorSection
        title={t(isLapsed ? "following.paused" : "search.creatorsToKnow")}
        creators={creators}
      />
    </ScrollContent>
  );
}
