import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { usePlans } from "@/hooks/billing/use-plans";
import { playSelectionHaptic } from "@/lib/haptics";
import { getSavingsPercent } from "@/lib/plans";
import type { PlanId } from "@/services/billing";
import { PlanOption } from "./plan-option";

interface PlanPickerProps {
  isPurchasing: boolean;
  onPurchase: (planId: PlanId) => void;
}

export function PlanPicker({ isPurchasing, onPurchase }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: plans = [], isPending, isFetching, refetch } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  if (isPending) {
    return (
      <Skeleton className="gap-2 px-0">
        <SkeletonBlock className="h-16" />
        <SkeletonBlock className="h-16" />
        <SkeletonBlock className="mt-2 h-[52px] rounded-full" />
      </Skeleton>
    );
  }

  if (!selectedPlan) {
    return (
      <View className="gap-3">
        <Notice
          icon="storefront-outline"
          title={t("pro.plansUnavailable")}
          message={t("pro.plansUnavailableExplained")}
        />
        <Button
          variant="outline"
          title={t("common.retry")}
          isLoading={isFetching}
          onPress={() => void refetch()}
        />
      </View>
    );
  }

  return (
    <View className="gap-4">
      <View role="radiogroup" aria-label={t("pro.planLabel")} className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingsPercent={getSavingsPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onSelect={() => {
              playSelectionHaptic();
              setSelectedPlanId(plan.id);
            }}
          />
        ))}
      </View>
      <Button
        title={t(`pro.plans.${selectedPlan.id}.subscribe`, { price: selectedPlan.displayPrice })}
        isLoading={isPurchasing}
        onPress={() => onPurchase(selectedPlan.id)}
      />
    </View>
  );
}
