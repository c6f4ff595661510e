import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { RequestError } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { usePasskeySignIn } from "@/hooks/account/use-sign-in";

export function PasskeySignIn({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn();
  return (
    <View className="gap-3">
      <View className="mb-2 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="small">{t("signIn.or")}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        variant="outline"
        icon="finger-print"
        title={t("signIn.passkey")}
        isLoading={signIn.isPending}
        onPress={() =>
          signIn.mutate(undefined, { onSuccess: (isSignedIn) => isSignedIn && onSignedIn() })
        }
      />
      <RequestError error={signIn.error} />
    </View>
  );
}
