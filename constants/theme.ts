const lightColors = {
  background: "#FBF7F4",
  surface: "#FFFFFF",
  "surface-variant": "#F3ECE7",
  foreground: "#241619",
  secondary: "#6F5F62",
  border: "#E9DFD9",
  primary: "#A3234C",
  "on-primary": "#FFFFFF",
  "primary-container": "#FBE6EC",
  organic: "#1F6B4A",
  "organic-container": "#E2F1E8",
  sponsored: "#7A4B00",
  "sponsored-container": "#FCEBC8",
  danger: "#B3261E",
  white: "#FFFFFF",
  black: "#000000",
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  background: "#161113",
  surface: "#211A1D",
  "surface-variant": "#2C2327",
  foreground: "#F6EEEA",
  secondary: "#B3A3A6",
  border: "#3A2F33",
  primary: "#F58FAE",
  "on-primary": "#2A0C16",
  "primary-container": "#43202C",
  organic: "#86D6AE",
  "organic-container": "#173326",
  sponsored: "#F3C877",
  "sponsored-container": "#3D2E10",
  danger: "#F2938C",
  white: "#FFFFFF",
  black: "#000000",
};

export const COLORS = { light: lightColors, dark: darkColors };

/** One family per weight: a phone does not select a custom font's file by `fontWeight`. */
export const FONT_FAMILIES = {
  title: "Fraunces_600SemiBold",
  quote: "Fraunces_500Medium",
  body: "DMSans_400Regular",
  "body-medium": "DMSans_500Medium",
  "body-semibold": "DMSans_600SemiBold",
  "body-bold": "DMSans_700Bold",
};

/** Font size and line height. */
export const FONT_SIZES: Record<string, [string, string]> = {
  display: ["32px", "38px"],
  title: ["28px", "34px"],
  heading: ["21px", "26px"],
  large: ["16px", "22px"],
  body: ["15px", "21px"],
  small: ["13px", "18px"],
  caption: ["12px", "16px"],
  label: ["11px", "16px"],
};

export const SCREEN_PADDING = 16;
