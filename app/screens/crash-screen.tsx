import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState isFailure icon="bandage" title={t("errors.title")} message={t("errors.crashed")}>
        <Button title={t("common.retry")} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
