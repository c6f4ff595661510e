import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Card } from "./card";
import { Text } from "./text";

export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="flex-row py-3">
      {Children.map(children, (statistic, index) => (
        <View
          className={mergeClassNames(
            "flex-1 justify-center px-1",
            index > 0 && "border-l border-border",
          )}
        >
          {statistic}
        </View>
      ))}
    </Card>
  );
}

interface StatisticProps {
  value: string;
  label: string;
  period?: string;
}

export function Statistic({ value, label, period }: StatisticProps): ReactElement {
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
