import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { IconButton } from "./icon-button";
import { Screen } from "./screen";

/** Room between a focused field and the keyboard, for the field's error and its button. */
const KEYBOARD_OFFSET = 130;

export function ModalScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const bottomInset = useBottomInset();
  return (
    <Screen hasGradient>
      <IconButton
        icon="close"
        label={t("common.close")}
        onPress={closeScreen}
        className="absolute right-3 top-3 z-10 border border-border bg-surface"
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      >
        <View className="grow gap-5 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
