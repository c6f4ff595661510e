import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { FONT_SIZES } from "@/constants/theme";

// Without the custom sizes, tailwind-merge treats `text-title` as a color and drops it.
const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { "font-size": [{ text: Object.keys(FONT_SIZES) }] } },
});

export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
