import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LinkRow, ListGroup } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TopGradient } from "@/components/ui/top-gradient";
import { rootNavigation } from "@/lib/navigation";
import { LegalLinks } from "./legal-links";

export function GuestSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-1 p-4">
        <TopGradient color="primary-container" height={120} />
        <Text role="heading" variant="heading">
          {t("settings.guestTitle")}
        </Text>
        <Text className="mb-3 text-secondary">{t("settings.guestMessage")}</Text>
        <Button title={t("common.signIn")} onPress={() => rootNavigation.navigate("SignIn", {})} />
      </Card>
      <ListGroup title={t("settings.dewly")}>
        <LinkRow
          icon="information-circle-outline"
          title={t("about.title")}
          onPress={() => rootNavigation.navigate("About")}
        />
      </ListGroup>
      <LegalLinks />
    </>
  );
}
