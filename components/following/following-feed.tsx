import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CreatorCarousel } from "@/components/creator/creator-carousel";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useRefetchAccount } from "@/hooks/account/use-refetch-account";
import { useFeed } from "@/hooks/follows/use-feed";
import { useFollowedCreators } from "@/hooks/follows/use-follows";
import type { FeedVideo } from "@/lib/api/generated";
import { openTab } from "@/lib/navigation";
import { FeedCard } from "./feed-card";

function renderVideo({ item }: { item: FeedVideo }): ReactElement {
  return <FeedCard video={item} />;
}

export function FeedSkeleton(): ReactElement {
  return <ListSkeleton rowClassName="h-96" />;
}

export function FollowingFeed(): ReactElement {
  const { t } = useTranslation();
  const feedQuery = useFeed();
  const refetchAccount = useRefetchAccount();
  const { data: creators = [] } = useFollowedCreators();
  const hasFollows = creators.length > 0;

  return (
    <QueryView query={feedQuery} skeleton={<FeedSkeleton />}>
      {(videos) => (
        <PagedList
          query={feedQuery}
          refetch={refetchAccount}
          data={videos}
          keyExtractor={(video) => video.id}
          renderItem={renderVideo}
          ListHeaderComponent={hasFollows ? <CreatorCarousel creators={creators} /> : null}
          ListHeaderComponentStyle={{ paddingBottom: 12 }}
          ListEmptyComponent={
            <EmptyState
              icon="people"
              title={t(hasFollows ? "following.noVideosTitle" : "following.emptyTitle")}
              message={t(hasFollows ? "following.noVideosMessage" : "following.emptyMessage")}
            >
              <Button title={t("following.findCreators")} onPress={() => openTab("Search")} />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}
