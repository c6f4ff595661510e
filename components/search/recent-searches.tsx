import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/headers";
import { TextButton } from "@/components/ui/text-button";
import { clearRecentSearches, useRecentSearchesStore } from "@/lib/stores/recent-searches";

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { queries } = useRecentSearchesStore();
  if (queries.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("search.recent")}>
        <TextButton title={t("search.clearRecent")} onPress={clearRecentSearches} />
      </SectionHeader>
      <View className="flex-row flex-wrap gap-2 pb-1">
        {queries.map((query) => (
          <Button
            key={query}
            variant="outline"
            size="small"
            icon="time-outline"
            title={query}
            onPress={() => onSelect(query)}
            className="max-w-full gap-1.5 px-3"
          />
        ))}
      </View>
    </View>
  );
}
