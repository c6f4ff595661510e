import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DividedCard } from "@/components/ui/card";
import { RequestError } from "@/components/ui/error-message";
import type { IconName } from "@/components/ui/icon";
import { ActionRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { useReportMention } from "@/hooks/catalog/use-report-mention";
import { useCloseScreen } from "@/hooks/use-close-screen";
import type { ReportReason } from "@/lib/api/generated";
import type { ScreenProps } from "@/lib/navigation";

const REASON_OPTIONS: { reason: ReportReason; icon: IconName }[] = [
  { reason: "wrong_product", icon: "pricetag-outline" },
  { reason: "wrong_time", icon: "time-outline" },
  { reason: "sponsorship_not_shown", icon: "megaphone-outline" },
];

export function ReportMentionSheet({ route }: ScreenProps<"ReportMention">): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const report = useReportMention(route.params.mentionId);

  function sendReport(reason: ReportReason): void {
    if (!report.isPending) report.mutate(reason, { onSuccess: closeScreen });
  }

  return (
    <Sheet
      title={t("report.title")}
      message={t("report.question", { name: route.params.productName })}
    >
      <DividedCard>
        {REASON_OPTIONS.map(({ reason, icon }) => (
          <ActionRow
            key={reason}
            icon={icon}
            title={t(`report.reasons.${reason}`)}
            onPress={() => sendReport(reason)}
          >
            {report.isPending && report.variables === reason && <Spinner />}
          </ActionRow>
        ))}
      </DividedCard>
      <RequestError error={report.error} />
    </Sheet>
  );
}
