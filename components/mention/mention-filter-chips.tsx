import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips } from "@/components/ui/filter-chips";
import type { MentionFilter, ProductDetail } from "@/lib/api/generated";
import { formatCompactCount } from "@/lib/format/numbers";

const FILTERS: MentionFilter[] = ["all", "organic", "sponsored"];

interface MentionFilterChipsProps {
  product: ProductDetail;
  selectedValue: MentionFilter;
  onSelect: (filter: MentionFilter) => void;
}

export function MentionFilterChips({ product, ...props }: MentionFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const counts: Record<MentionFilter, number> = {
    all: product.mentionCount,
    organic: product.mentionCount - product.sponsoredMentionCount,
    sponsored: product.sponsoredMentionCount,
  };
  const options = FILTERS.map((value) => ({
    value,
    title: `${t(`mention.filters.${value}`)} ${formatCompactCount(counts[value])}`,
  }));
  return <FilterChips label={t("mention.filterLabel")} options={options} {...props} />;
}
