import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Checkout } from "@/components/pro/checkout";
import { ProBenefits } from "@/components/pro/pro-benefits";
import { ActionHeading } from "@/components/sign-in/action-heading";
import { ModalScreen } from "@/components/ui/modal-screen";
import { useUser } from "@/hooks/account/use-user";
import { useUserId } from "@/hooks/account/use-user-id";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useResumeOnClose } from "@/hooks/use-resume-on-close";
import type { ScreenProps } from "@/lib/navigation";
import { showToast } from "@/lib/stores/toast";

export function PaywallScreen({ route }: ScreenProps<"Paywall">): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { action } = route.params;
  const userId = useUserId();
  const isPro = useUser().data?.tier === "pro";

  useResumeOnClose(action, isPro);

  // The tier decides, since Pro can also come from a pending purchase or from another device.
  useEffect(() => {
    if (!isPro) return;
    showToast({ icon: "sparkles", message: t("pro.outcomes.granted") });
    closeScreen();
  }, [isPro, closeScreen, t]);

  return (
    <ModalScreen>
      <ActionHeading action={action} textKey={`pro.headings.${action.type}`} />
      <ProBenefits />
      {userId !== undefined && <Checkout userId={userId} />}
    </ModalScreen>
  );
}
