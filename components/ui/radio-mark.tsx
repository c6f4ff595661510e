import type { ReactElement } from "react";
import { Icon } from "./icon";

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="secondary" />
  );
}
