import { dirname } from "node:path";
import { getConfig, type ConfigContext, type ExpoConfig } from "expo/config";

/** The app's identity, without its build-time plugins and with the browser preview added. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle, ios, android } = getConfig(
    dirname(projectRoot),
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ["ios", "android", "web"],
    ios: { bundleIdentifier: ios?.bundleIdentifier },
    android: { package: android?.package },
  };
}
