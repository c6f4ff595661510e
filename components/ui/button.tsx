import type { ReactElement } from "react";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { container: "bg-primary", text: "text-on-primary", iconColor: "on-primary" },
  tonal: { container: "bg-primary-container", text: "text-primary", iconColor: "primary" },
  outline: { container: "border border-border bg-surface", text: "", iconColor: "foreground" },
  danger: { container: "bg-danger", text: "text-on-primary", iconColor: "on-primary" },
  plain: { container: "", text: "text-primary", iconColor: "primary" },
} as const;

const SIZES = {
  small: { container: "min-h-9 px-4 py-1", textVariant: "smallStrong", hitSlop: 4 },
  medium: { container: "min-h-11 px-5 py-2", textVariant: "bodyStrong", hitSlop: 0 },
  large: { container: "min-h-[52px] px-6 py-1", textVariant: "largeStrong", hitSlop: 0 },
} as const;

export interface ButtonProps {
  title: string;
  /** What a screen reader says, when `title` alone is ambiguous. */
  label?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const variantStyle = VARIANTS[variant];
  const sizeStyle = SIZES[size];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isLoading}
      aria-busy={isLoading}
      hitSlop={sizeStyle.hitSlop}
      className={mergeClassNames(
        "flex-row items-center justify-center gap-2 rounded-full",
        variantStyle.container,
        sizeStyle.container,
        className,
      )}
    >
      {isLoading && <Spinner color={variantStyle.iconColor} />}
      {icon && !isLoading && (
        <Icon name={icon} size={size === "small" ? 16 : 20} color={variantStyle.iconColor} />
      )}
      <Text
        variant={sizeStyle.textVariant}
        numberOfLines={2}
        className={mergeClassNames("shrink text-center", variantStyle.text)}
      >
        {title}
      </Text>
    </Touchable>
  );
}
