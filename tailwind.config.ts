import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { COLORS, FONT_FAMILIES, FONT_SIZES, type ThemeColors } from "./constants/theme";

/** Converts "#A3234C" to "163 35 76", the form that opacity modifiers such as `bg-black/50` need. */
function toRgbChannels(hexColor: string): string {
  return Buffer.from(hexColor.slice(1), "hex").join(" ");
}

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [`--color-${name}`, toRgbChannels(hexColor)]),
  );
}

const colorSchemePlugin = plugin((api) => {
  api.addBase({
    ":root": toCssVariables(COLORS.light),
    "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(COLORS.dark) },
  });
});

export default {
  content: ["./app/**/*.tsx", "./components/**/*.tsx"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its typings declare no module
  presets: [require("nativewind/preset")],
  theme: {
    colors: Object.fromEntries(
      Object.keys(COLORS.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
    ),
    fontFamily: FONT_FAMILIES,
    fontSize: FONT_SIZES,
    extend: { borderRadius: { card: "20px" }, letterSpacing: { label: "0.7px" } },
  },
  // A browser reset, which would override `placeholderTextColor` in the preview.
  corePlugins: { preflight: false },
  plugins: [colorSchemePlugin],
} satisfies Config;
