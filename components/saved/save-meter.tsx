import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { useUser } from "@/hooks/account/use-user";
import { useSaves } from "@/hooks/saves/use-saves";
import { usePerformAction } from "@/hooks/use-perform-action";
import { mergeClassNames } from "@/lib/class-names";

/** The "7/10" counter. Renders nothing for a user without a save limit. */
export function SaveMeter(): ReactElement | null {
  const { t } = useTranslation();
  const saveLimit = useUser().data?.saveLimit;
  const saveCount = useSaves((saves) => saves.length).data;
  const performAction = usePerformAction();
  if (!saveLimit || saveCount === undefined) return null;

  const slotNumbers = Array.from({ length: saveLimit }, (_, index) => index + 1);
  return (
    <View className="mb-3 rounded-2xl bg-surface-variant px-3.5 pb-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" className="text-foreground">
          <Text variant="smallStrong">{`${saveCount}/${saveLimit}`}</Text> {t("saved.freeSaves")}
        </Text>
        <TextButton
          title={t("saved.goUnlimited")}
          onPress={() => performAction({ type: "upgrade" })}
        />
      </View>
      <View className="-mt-1 flex-row gap-1">
        {slotNumbers.map((slotNumber) => (
          <View
            key={slotNumber}
            className={mergeClassNames(
              "h-1.5 flex-1 rounded-full",
              slotNumber <= saveCount ? "bg-primary" : "bg-surface",
            )}
          />
        ))}
      </View>
    </View>
  );
}
