import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";

export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="primary" icon="sparkles" text={t("common.pro")} />;
}
