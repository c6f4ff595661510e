import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { RadioMark } from "@/components/ui/radio-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { mergeClassNames } from "@/lib/class-names";
import { formatPrice } from "@/lib/format/numbers";
import { joinLabel } from "@/lib/format/text";
import { getMonthlyPrice } from "@/lib/plans";
import type { Plan } from "@/services/billing";

interface PlanOptionProps {
  plan: Plan;
  savingsPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  savingsPercent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`pro.plans.${plan.id}.name`);
  const price = t(`pro.plans.${plan.id}.price`, { price: plan.displayPrice });
  const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currency);
  const savings = savingsPercent > 0 && t("pro.savings", { percent: savingsPercent });

  return (
    <Touchable
      role="radio"
      label={joinLabel(name, price, savings)}
      aria-checked={isSelected}
      onPress={onSelect}
      className={mergeClassNames(
        "min-h-16 flex-row items-center gap-2.5 rounded-card border-2 bg-surface px-3.5 py-2",
        isSelected ? "border-primary" : "border-border",
      )}
    >
      <RadioMark isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong">{name}</Text>
          {savings !== false && <Badge tone="primary" text={savings} />}
        </View>
        <Text variant="caption">{t(`pro.plans.${plan.id}.detail`, { price: monthlyPrice })}</Text>
      </View>
      <Text variant="bodyStrong">{price}</Text>
    </Touchable>
  );
}
