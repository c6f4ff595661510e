import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_FONT_SCALE } from "@/components/ui/text";
import { MAX_QUERY_LENGTH } from "@/hooks/catalog/use-search";
import { useThemeColors } from "@/hooks/use-theme-colors";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-full border border-secondary bg-surface pl-4 pr-1">
      <Icon name="search" size={19} />
      <TextInput
        role="searchbox"
        aria-label={t("search.label")}
        placeholder={t("search.placeholder")}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-body text-[16px] text-foreground outline-none"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t("search.clearText")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
