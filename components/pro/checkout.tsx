import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { useCheckout, type CheckoutOutcome } from "@/hooks/billing/use-checkout";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useOpenLegalPage } from "@/hooks/use-open-legal-page";
import { PlanPicker } from "./plan-picker";

const NEUTRAL_OUTCOMES: CheckoutOutcome[] = [
  "granted",
  "cancelled",
  "pending",
  "nothing_to_restore",
];

function OutcomeNotice({ outcome }: { outcome: CheckoutOutcome }): ReactElement {
  const { t } = useTranslation();
  const message = t(`pro.outcomes.${outcome}`);
  useAnnouncement(message);
  return NEUTRAL_OUTCOMES.includes(outcome) ? (
    <Notice icon="information-circle-outline" message={message} />
  ) : (
    <Notice tone="caution" icon="alert-circle" message={message} />
  );
}

export function Checkout({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { startCheckout, pendingType, outcome } = useCheckout();
  const openLegalPage = useOpenLegalPage();

  return (
    <View className="gap-2.5">
      <PlanPicker
        isPurchasing={pendingType === "purchase"}
        onPurchase={(planId) => startCheckout({ type: "purchase", planId, userId })}
      />
      {outcome && <OutcomeNotice outcome={outcome} />}
      <View>
        <Text variant="caption" className="text-center">
          {t("pro.renewal")}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <TextButton
            isNeutral
            title={t(pendingType === "restore" ? "pro.restoring" : "pro.restore")}
            onPress={() => startCheckout({ type: "restore" })}
          />
          <TextButton isNeutral title={t("common.terms")} onPress={() => openLegalPage("terms")} />
          <TextButton isNeutral title={t("pro.privacy")} onPress={() => openLegalPage("privacy")} />
        </View>
      </View>
    </View>
  );
}
