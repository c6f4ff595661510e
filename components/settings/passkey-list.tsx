import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddPasskeyButton } from "@/components/sign-in/add-passkey-button";
import { DividedCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import type { Passkey } from "@/lib/api/generated";
import { formatDate, formatRelativeTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { rootNavigation } from "@/lib/navigation";

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation();
  const { id, name, createdAt, lastUsedAt } = passkey;
  const description = joinDetails(
    t("passkeys.created", { date: formatDate(createdAt) }),
    lastUsedAt && t("passkeys.lastUsed", { time: formatRelativeTime(lastUsedAt) }),
  );
  return (
    <ListRow icon="key-outline" title={name} description={description}>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t("passkeys.removeLabel", { name })}
        onPress={() => rootNavigation.navigate("RemovePasskey", { id, name })}
        className="-mr-2"
      />
    </ListRow>
  );
}

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const { t } = useTranslation();
  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        title={t("passkeys.emptyTitle")}
        message={t("passkeys.intro")}
      >
        <AddPasskeyButton />
      </EmptyState>
    );
  }
  return (
    <ScrollContent className="pt-2">
      <Text className="text-secondary">{t("passkeys.intro")}</Text>
      <DividedCard>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </DividedCard>
      <AddPasskeyButton />
    </ScrollContent>
  );
}
