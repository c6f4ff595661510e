import { Children, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/lib/class-names";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden rounded-card border border-border bg-surface",
        className,
      )}
      {...props}
    />
  );
}

/** A card with dividers between its children. The negative margin clips the first divider. */
export function DividedCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      <View className="-mt-px">
        {Children.map(
          children,
          (row) => row && <View className="border-t border-border">{row}</View>,
        )}
      </View>
    </Card>
  );
}
