import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { RequestError } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { useSendEmailCode } from "@/hooks/account/use-sign-in";
import { useCountdown } from "@/hooks/use-countdown";
import { formatDuration } from "@/lib/format/dates";

const RESEND_DELAY_SEC = 30;

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendEmailCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSec = useCountdown(sentAtMs, RESEND_DELAY_SEC);

  function handleSent(): void {
    setSentAtMs(Date.now());
    onSent();
  }

  if (remainingSec > 0) {
    return (
      <Text variant="small" className="py-2">
        {t("signIn.resendIn", { time: formatDuration(remainingSec) })}
      </Text>
    );
  }
  return (
    <View className="items-start gap-2">
      <Button
        variant="outline"
        size="small"
        title={t("signIn.resend")}
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: handleSent })}
      />
      <RequestError error={sendCode.error} />
    </View>
  );
}
