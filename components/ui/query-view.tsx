import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "@/hooks/use-is-offline";
import { isNotFoundError } from "@/lib/api/errors";
import { openTab } from "@/lib/navigation";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface QueryFallbackProps {
  query: UseQueryResult;
  skeleton: ReactNode;
}

/** The not-found, offline, error or loading state of a query that has no data to show. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isNotFoundError(query.error)) {
    return (
      <EmptyState
        isFailure
        icon="compass"
        title={t("errors.notFoundTitle")}
        message={t("errors.notFound")}
      >
        <Button title={t("common.browseTrending")} onPress={() => openTab("Trending")} />
      </EmptyState>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        isFailure
        icon="cloud-offline"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        isFailure
        icon="alert-circle"
        title={t("errors.title")}
        message={t("errors.loadFailed")}
      >
        <Button title={t("common.retry")} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return skeleton;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, or else its fallback. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isNotFoundError(query.error)) return children(query.data);
  return <QueryFallback query={query} skeleton={skeleton} />;
}
