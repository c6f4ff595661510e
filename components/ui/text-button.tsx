import type { ReactElement } from "react";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface TextButtonProps {
  title: string;
  onPress: () => void;
  isNeutral?: boolean;
}

export function TextButton({ title, onPress, isNeutral }: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={title}
      onPress={onPress}
      hitSlop={{ left: 8, right: 8 }}
      className="min-h-11 justify-center"
    >
      <Text variant="smallStrong" className={isNeutral ? "text-foreground" : "text-primary"}>
        {title}
      </Text>
    </Touchable>
  );
}
