import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Card } from "./card";
import { Text } from "./text";

export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="flex-row py-3">
      {Children.map(children, (stat, index) => (
        <View
          className={mergeClassNames(
            "flex-1 justify-center px-1",
            index > 0 && "border-l border-border",
          )}
        >
          {stat}
        </View>
      ))}
    </Card>
  );
}

interface StatProps {
  value: string;
  label: string;
  period?: string;
}

export function Stat({ value, label, period }: StatProps): ReactElement {
  return (
    <View accessible className="items-center">
      <Text variant="heading" className="text-center">
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
      {period !== undefined && (
        <Text variant="caption" className="text-label">
          {period}
        </Text>
      )}
    </View>
  );
}
