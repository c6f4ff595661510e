import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DividedCard } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RadioMark } from "@/components/ui/radio-mark";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { useCloseScreen } from "@/hooks/use-close-screen";
import type { ProductSort } from "@/lib/api/generated";
import { playSelectionHaptic } from "@/lib/haptics";
import { useTrendingFilterStore } from "@/lib/stores/trending-filter";

const SORT_OPTIONS: { sort: ProductSort; icon: IconName }[] = [
  { sort: "most_loved", icon: "heart-outline" },
  { sort: "newest_mention", icon: "time-outline" },
  { sort: "price_drop", icon: "trending-down" },
];

export function SortSheet(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const selectedSort = useTrendingFilterStore((filter) => filter.sort);

  function selectSort(sort: ProductSort): void {
    playSelectionHaptic();
    useTrendingFilterStore.setState({ sort });
    closeScreen();
  }

  return (
    <Sheet title={t("trending.sortTitle")}>
      <DividedCard>
        {SORT_OPTIONS.map(({ sort, icon }) => (
          <Touchable
            key={sort}
            role="radio"
            label={t(`trending.sorts.${sort}.name`)}
            aria-checked={sort === selectedSort}
            onPress={() => selectSort(sort)}
          >
            <ListRow
              icon={icon}
              title={t(`trending.sorts.${sort}.name`)}
              description={t(`trending.sorts.${sort}.description`)}
            >
              <RadioMark isSelected={sort === selectedSort} />
            </ListRow>
          </Touchable>
        ))}
      </DividedCard>
    </Sheet>
  );
}
