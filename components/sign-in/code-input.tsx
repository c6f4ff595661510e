import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/lib/class-names";
import { CODE_LENGTH, readCodeInput } from "@/lib/sign-in-code";

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** Six boxes under one invisible text field, so that autofill and paste work as usual. */
export function CodeInput({ code, isInvalid, onChangeCode }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {DIGIT_INDEXES.map((digitIndex) => (
          <View
            key={digitIndex}
            className={mergeClassNames(
              "h-[60px] flex-1 items-center justify-center rounded-2xl border border-border bg-surface",
              digitIndex === code.length && "border-2 border-foreground",
              isInvalid && "border-danger",
            )}
          >
            <Text variant="heading" className="font-body-semibold">
              {code[digitIndex]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("signIn.codeLabel")}
        value={code}
        onChangeText={(text) => onChangeCode(readCodeInput(text, code))}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS delivers no touches, and so no paste menu, below an opacity of 0.01.
        className="absolute inset-0 text-surface opacity-[0.02] outline-none"
      />
    </View>
  );
}
