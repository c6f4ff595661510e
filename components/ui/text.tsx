import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { mergeClassNames } from "@/lib/class-names";

export const MAX_FONT_SCALE = 1.6;

const VARIANT_CLASSES = {
  display: "font-title text-display",
  title: "font-title text-title",
  heading: "font-title text-heading",
  quote: "font-quote text-large",
  largeStrong: "font-body-semibold text-large",
  body: "font-body text-body",
  bodyStrong: "font-body-semibold text-body",
  small: "font-body text-small text-secondary",
  smallStrong: "font-body-semibold text-small",
  caption: "font-body text-caption text-secondary",
  label: "font-body-bold text-label uppercase tracking-label text-secondary",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Text({ variant = "body", className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames("text-foreground", VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
