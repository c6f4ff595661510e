import type { ReactElement } from "react";
import type { ColorName } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  className?: string;
}

export function IconButton({ icon, color, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      className={mergeClassNames("h-11 w-11 items-center justify-center rounded-full", className)}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
