import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorMessage, RequestError } from "@/components/ui/error-message";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { useSendEmailCode } from "@/hooks/account/use-sign-in";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { hasErrorCode } from "@/lib/api/errors";
import { mergeClassNames } from "@/lib/class-names";

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const sendCode = useSendEmailCode();
  const [text, setText] = useState(initialEmail);
  // The server alone decides what a valid address is.
  const isInvalid = hasErrorCode(sendCode.error, "invalid_request");

  function changeText(newText: string): void {
    setText(newText);
    if (sendCode.isError) sendCode.reset();
  }

  function submitEmail(): void {
    const email = text.trim();
    if (!sendCode.isPending) sendCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <View className="gap-3">
      <View className="gap-1.5">
        <Text variant="smallStrong">{t("signIn.email")}</Text>
        <TextInput
          aria-label={t("signIn.email")}
          placeholder={t("signIn.emailPlaceholder")}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.primary}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={mergeClassNames(
            "min-h-[52px] rounded-2xl border bg-surface px-4 font-body text-[16px] text-foreground outline-none",
            isInvalid ? "border-danger" : "border-border focus:border-foreground",
          )}
        />
        {isInvalid ? (
          <ErrorMessage message={t("errors.invalidEmail")} />
        ) : (
          <RequestError error={sendCode.error} />
        )}
      </View>
      <Button title={t("signIn.sendCode")} isLoading={sendCode.isPending} onPress={submitEmail} />
    </View>
  );
}
