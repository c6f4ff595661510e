import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow, ListGroup } from "@/components/ui/list-row";
import { useManageSubscription } from "@/hooks/billing/use-manage-subscription";
import { usePerformAction } from "@/hooks/use-perform-action";
import type { User } from "@/lib/api/generated";
import { rootNavigation } from "@/lib/navigation";
import { AccountCard } from "./account-card";
import { AlertSwitch } from "./alert-switch";
import { PushBanner } from "./push-banner";

export function AccountSettings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const performAction = usePerformAction();
  const manageSubscription = useManageSubscription();

  return (
    <>
      <AccountCard user={user} />
      <PushBanner />
      <ListGroup title={t("settings.alerts")}>
        <AlertSwitch
          user={user}
          setting="notifyPriceDrops"
          icon="pricetag-outline"
          title={t("alerts.price_drop")}
        />
        <AlertSwitch
          user={user}
          setting="notifyCreatorPosts"
          icon="videocam-outline"
          title={t("alerts.creator_post")}
        />
      </ListGroup>
      <ListGroup title={t("settings.account")}>
        {user.tier === "free" && (
          <LinkRow
            icon="sparkles-outline"
            title={t("settings.getPro")}
            onPress={() => performAction({ type: "upgrade" })}
          />
        )}
        <LinkRow
          icon="card-outline"
          title={t("settings.manageSubscription")}
          onPress={manageSubscription}
        />
        <LinkRow
          icon="finger-print"
          title={t("passkeys.title")}
          onPress={() => rootNavigation.navigate("Passkeys")}
        />
        <LinkRow
          icon="information-circle-outline"
          title={t("about.title")}
          onPress={() => rootNavigation.navigate("About")}
        />
      </ListGroup>
    </>
  );
}
