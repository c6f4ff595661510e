import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow, ListGroup } from "@/components/ui/list-row";
import { useOpenLegalPage } from "@/hooks/use-open-legal-page";
import { openWebPage } from "@/lib/web-page";

const YOUTUBE_TERMS_URL = "https://www.youtube.com/t/terms";

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <ListGroup title={t("about.legal")}>
      <LinkRow
        icon="document-text-outline"
        title={t("common.terms")}
        onPress={() => openLegalPage("terms")}
      />
      <LinkRow
        icon="shield-checkmark-outline"
        title={t("common.privacy")}
        onPress={() => openLegalPage("privacy")}
      />
      <LinkRow
        icon="logo-youtube"
        title={t("about.youtubeTerms")}
        onPress={() => openWebPage(YOUTUBE_TERMS_URL)}
      />
    </ListGroup>
  );
}
