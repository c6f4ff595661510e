const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  configPath: "./tailwind.config.ts",
  // Keeps Tailwind's spacing scale on the 4-point grid; NativeWind's default is 14.
  inlineRem: 16,
});
