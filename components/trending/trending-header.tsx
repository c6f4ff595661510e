import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FilterChips } from "@/components/ui/filter-chips";
import { TabHeader } from "@/components/ui/headers";
import { Text } from "@/components/ui/text";
import { rootNavigation } from "@/lib/navigation";
import { useTrendingFilterStore, type TrendingFilter } from "@/lib/stores/trending-filter";

const CATEGORIES: TrendingFilter["category"][] = ["all", "skincare", "makeup", "hair", "fragrance"];

export function TrendingHeader(): ReactElement {
  const { t } = useTranslation();
  const filter = useTrendingFilterStore();
  const sortName = t(`trending.sorts.${filter.sort}.name`);

  return (
    <>
      <TabHeader title={t("tabs.Trending")}>
        <Button
          variant="outline"
          size="small"
          icon="swap-vertical"
          title={sortName}
          label={t("trending.sortLabel", { sort: sortName })}
          onPress={() => rootNavigation.navigate("Sort")}
          className="gap-1.5 px-3"
        />
      </TabHeader>
      <Text variant="small" className="-mt-1.5 px-4">
        {t("trending.subtitle")}
      </Text>
      <FilterChips
        label={t("trending.category")}
        options={CATEGORIES.map((value) => ({ value, title: t(`categories.${value}`) }))}
        selectedValue={filter.category}
        onSelect={(category) => useTrendingFilterStore.setState({ category })}
      />
    </>
  );
}
