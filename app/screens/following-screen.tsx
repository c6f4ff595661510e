import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FeedSkeleton, FollowingFeed } from "@/components/following/following-feed";
import { FollowingUpsell } from "@/components/following/following-upsell";
import { ProBadge } from "@/components/pro/pro-badge";
import { TabHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";
import { useUserId } from "@/hooks/account/use-user-id";

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUserId() === undefined;
  const userQuery = useUser();
  const isPro = userQuery.data?.tier === "pro";

  return (
    <Screen>
      <TabHeader title={t("tabs.Following")}>{isPro && <ProBadge />}</TabHeader>
      {isGuest ? (
        <FollowingUpsell />
      ) : (
        <QueryView query={userQuery} skeleton={<FeedSkeleton />}>
          {() => (isPro ? <FollowingFeed /> : <FollowingUpsell />)}
        </QueryView>
      )}
    </Screen>
  );
}
