import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { SCREEN_PADDING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { usePullToRefresh, type Refetch } from "@/hooks/use-pull-to-refresh";
import { Spinner } from "./spinner";
import { TextButton } from "./text-button";

interface PagedListProps<Item> extends FlashListProps<Item> {
  query: UseInfiniteQueryResult;
  /** What pulling the list down refetches. Defaults to `query`. */
  refetch?: Refetch;
  /** Shown after the last page. */
  footer?: ReactNode;
  paddingHorizontal?: number;
}

export function PagedList<Item>({
  query,
  refetch = query.refetch,
  footer,
  paddingHorizontal = SCREEN_PADDING,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControlProps = usePullToRefresh(refetch);
  const bottomInset = useBottomInset();
  useScrollToTop(listRef);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Waits for a refresh in progress, which fetching a page would cancel.
    if (query.fetchStatus !== "idle") await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1.5}
      // A refresh that adds items at the top should show them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingBottom: bottomInset }}
      ListFooterComponent={
        <View className="items-center pb-6 pt-2">
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <TextButton title={t("errors.loadMoreFailed")} onPress={() => void loadNextPage()} />
          )}
          {!query.hasNextPage && footer}
        </View>
      }
      {...props}
    />
  );
}
