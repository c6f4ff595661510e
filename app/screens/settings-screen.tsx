import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccountActions } from "@/components/settings/account-actions";
import { AccountSettings } from "@/components/settings/account-settings";
import { GuestSettings } from "@/components/settings/guest-settings";
import { TabHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useUser } from "@/hooks/account/use-user";
import { useUserId } from "@/hooks/account/use-user-id";

function SettingsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-9 px-0">
      <SkeletonBlock className="h-[74px]" />
      <SkeletonBlock className="h-[102px]" />
      <SkeletonBlock className="h-[153px]" />
    </Skeleton>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUserId() === undefined;
  const userQuery = useUser();

  return (
    <Screen>
      <TabHeader title={t("tabs.Settings")} />
      <ScrollContent>
        {isGuest ? (
          <GuestSettings />
        ) : (
          <QueryView query={userQuery} skeleton={<SettingsSkeleton />}>
            {(user) => <AccountSettings user={user} />}
          </QueryView>
        )}
        {!isGuest && <AccountActions />}
      </ScrollContent>
    </Screen>
  );
}
