import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { ErrorMessage, RequestError } from "@/components/ui/error-message";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { useSendEmailCode } from "@/hooks/account/use-sign-in";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { mergeClassNames } from "@/lib/class-names";

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const sendCode = useSendEmailCode();
  const [text, setText] = useState(initialEmail);
  const [refusedText, setRefusedText] = useState<string>();
  const isInvalid = text === refusedText;

  function submitEmail(): void {
    if (sendCode.isPending) return;
    const { data: email } = emailSchema.safeParse(text);
    if (email) sendCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    else setRefusedText(text);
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
          onChangeText={setText}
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
