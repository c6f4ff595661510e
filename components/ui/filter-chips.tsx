import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { playSelectionHaptic } from "@/lib/haptics";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface FilterChipsProps<Value> {
  label: string;
  options: { value: Value; title: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4 py-3"
      >
        {options.map(({ value, title }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              label={title}
              aria-checked={isSelected}
              hitSlop={{ top: 4, bottom: 4 }}
              onPress={() => {
                playSelectionHaptic();
                onSelect(value);
              }}
              className={mergeClassNames(
                "min-h-9 min-w-11 items-center justify-center rounded-full border px-3",
                isSelected ? "border-foreground bg-foreground" : "border-border bg-surface",
              )}
            >
              <Text
                className={mergeClassNames(
                  "font-body-medium text-small",
                  isSelected && "text-background",
                )}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
