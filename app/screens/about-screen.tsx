import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LegalLinks } from "@/components/settings/legal-links";
import { AppIcon } from "@/components/ui/app-icon";
import { DividedCard } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";

const SECTIONS = [
  { id: "independence", icon: "ribbon-outline" },
  { id: "mentions", icon: "chatbubble-outline" },
  { id: "sponsorship", icon: "megaphone-outline" },
  { id: "affiliates", icon: "link-outline" },
  { id: "youtube", icon: "logo-youtube" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("about.title")} />
      <ScrollContent>
        <View className="items-center py-2">
          <AppIcon />
          <Text variant="title" className="mt-2">
            {t("about.name")}
          </Text>
          <Text variant="small">
            {t("about.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <DividedCard>
          {SECTIONS.map(({ id, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`about.sections.${id}.title`)}
              description={t(`about.sections.${id}.message`)}
            />
          ))}
        </DividedCard>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}
