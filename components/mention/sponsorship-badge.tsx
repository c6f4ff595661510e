import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";

export function SponsorshipBadge({ isSponsored }: { isSponsored: boolean }): ReactElement {
  const { t } = useTranslation();
  return isSponsored ? (
    <Badge tone="sponsored" icon="megaphone" text={t("mention.sponsored")} />
  ) : (
    <Badge tone="organic" icon="checkmark-circle" text={t("mention.organic")} />
  );
}
