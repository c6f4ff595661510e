import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { RequestError } from "@/components/ui/error-message";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useVerifyEmailCode } from "@/hooks/account/use-sign-in";
import { hasErrorCode } from "@/lib/api/errors";
import type { SignInResult } from "@/lib/api/generated";
import { CODE_LENGTH } from "@/lib/sign-in-code";
import { CodeInput } from "./code-input";
import { ResendCode } from "./resend-code";

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onSignedIn: (result: SignInResult) => void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const verifyCode = useVerifyEmailCode();
  const [code, setCode] = useState("");
  const isCodeRefused = hasErrorCode(verifyCode.error, "invalid_code");

  function submitCode(completeCode: string): void {
    verifyCode.mutate({ email, code: completeCode }, { onSuccess: onSignedIn });
  }

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else verifyCode.reset();
  }

  return (
    <View className="gap-3 pt-3">
      <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} className="-ml-2" />
      <View className="mb-3">
        <Text role="heading" variant="title">
          {t("signIn.codeTitle")}
        </Text>
        <Text className="mt-1 text-secondary">{t("signIn.codeMessage")}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <CodeInput code={code} isInvalid={isCodeRefused} onChangeCode={changeCode} />
      {verifyCode.isPending && (
        <View className="flex-row items-center gap-2">
          <Spinner />
          <Text variant="small">{t("signIn.checking")}</Text>
        </View>
      )}
      <RequestError error={verifyCode.error} />
      {verifyCode.isError && !isCodeRefused && (
        <Button title={t("common.retry")} onPress={() => submitCode(code)} />
      )}
      <ResendCode email={email} onSent={() => changeCode("")} />
    </View>
  );
}
